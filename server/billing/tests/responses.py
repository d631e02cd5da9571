def get_failure(response):
    return response.status_code, response.json()["code"]
