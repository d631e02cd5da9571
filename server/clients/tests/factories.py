def create_client(api, **fields):
    return api.post_ok("/clients", {"name": "Ananya Rao", "phone": "98200 12345", **fields})


def create_measurement_set(api, client, **fields):
    body = {"clientId": client["id"], "garmentType": "Blouse", "unit": "in", "values": {"bust": 36.5, "waist": 30}}
    return api.post_ok("/measurement-sets", {**body, **fields})
