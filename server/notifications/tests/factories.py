def build_notification(recipient, **fields):
    return {"userId": str(recipient.member.user_id), "title": "New job", "body": "Blouse, due Friday", **fields}


def create_notification(api, recipient, **fields):
    return api.post_ok("/notifications", build_notification(recipient, **fields))
