from traymark.accounts.access_codes import IssuedCode
from traymark.accounts.models import Center, Language, User
from traymark.core.clock import format_local_time
from traymark.core.mail import MailText, queue_mail
from traymark.core.writes import Write

INVITATION_TEXTS = {
    Language.EN: MailText(
        subject="Your invitation to Traymark at {center}",
        body=(
            "Hello {name},\n\n"
            "{center} has set up a Traymark account for you. Open the app, tap “I have a code” "
            "and enter {email} with this code:\n\n{code}\n\n"
            "The code works once, until {expiry}.\n"
        ),
    ),
    Language.ZH: MailText(
        subject="{center}邀请您使用 Traymark",
        body=(
            "{name}，您好：\n\n"
            "{center}已为您开通 Traymark 账号。请打开应用，点击“我有验证码”，"
            "输入 {email} 和以下验证码：\n\n{code}\n\n"
            "验证码仅可使用一次，有效期至 {expiry}。\n"
        ),
    ),
}

RESET_TEXTS = {
    Language.EN: MailText(
        subject="Set a new Traymark password",
        body=(
            "Hello {name},\n\n"
            "To set a new password for {center}, open the app, tap “I have a code” and enter "
            "{email} with this code:\n\n{code}\n\n"
            "The code works once, until {expiry}. If you did not ask for it, ignore this mail: "
            "your password stays the same.\n"
        ),
    ),
    Language.ZH: MailText(
        subject="重置 Traymark 密码",
        body=(
            "{name}，您好：\n\n"
            "如需重置您在{center}的密码，请打开应用，点击“我有验证码”，"
            "输入 {email} 和以下验证码：\n\n{code}\n\n"
            "验证码仅可使用一次，有效期至 {expiry}。如非本人操作，请忽略此邮件，密码不会改变。\n"
        ),
    ),
}


def queue_code_mail(write: Write, user: User, issued_code: IssuedCode) -> None:
    center = write.session.get_one(Center, write.center_id)
    texts = RESET_TEXTS if user.has_password else INVITATION_TEXTS
    template = texts[user.language or center.language]
    values = {
        "center": center.name,
        "name": user.display_name,
        "email": user.email,
        "code": issued_code.code,
        "expiry": format_local_time(issued_code.expires_at, center.time_zone),
    }
    queue_mail(write, user.email, template.fill_placeholders(values))
