from collections.abc import Callable

from sqlalchemy import select

from traymark.accounts.models import Center, Language, User
from traymark.accounts.permissions import Role
from traymark.core.mail import MailText, queue_mail
from traymark.core.writes import Write

ALERTED_ROLES = (Role.TECHNICIAN, Role.QUALITY)


def queue_alert_mail(write: Write, render_mail: Callable[[Center, Language], MailText]) -> None:
    """Queue a mail to each active technician and quality manager, in their own language."""
    center = write.session.get_one(Center, write.center_id)
    query = select(User).where(
        User.center_id == center.id, User.active, User.role.in_(ALERTED_ROLES)
    )
    for user in write.session.scalars(query).all():
        queue_mail(write, user.email, render_mail(center, user.language or center.language))
