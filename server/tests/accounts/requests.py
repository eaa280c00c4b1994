import re

from tests.factories import PASSWORD, build_email
from traymark.core.mail import OutboxMail

NEW_PASSWORD = "another long password"


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_set_password(client, email, code, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return client.post("/auth/set-password", json=body)


def post_user(center, **values):
    defaults = {"email": build_email(), "displayName": "Li Wei", "role": "decon"}
    return center.admin.post("/users", json=defaults | values)


def put_user(client, user, **values):
    current_values = {
        "email": user.email,
        "displayName": user.display_name,
        "role": user.role,
        "active": user.active,
        "version": user.version,
    }
    return client.put(f"/users/{user.id}", json=current_values | values)


def read_mailed_code(center):
    [mail] = center.list_records(OutboxMail)
    return re.search(r"^\w{4}-\w{4}$", mail.body, re.MULTILINE).group()


def post_reset_request(client, email):
    return client.post("/auth/reset-password", json={"email": email})


def put_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/me/password", json=body)
