"""Sends the outbox over SMTP. Any number of workers may do so at the same time."""

import asyncio
import logging
from datetime import datetime, timedelta

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.mail import OutboxMail, is_mail_configured
from traymark.core.settings import get_settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DOUBLINGS = 5
MAX_QUEUE_AGE = timedelta(days=2)


def deliver_queued_mail() -> None:
    """Send every mail that is due. A failure is logged, and a later call repeats the attempt."""
    now = get_current_time()
    discard_expired_mail(now)
    if not is_mail_configured():
        return
    while True:
        with open_session() as session:
            mail = lock_next_mail(session, now)
            if mail is None:
                return
            try:
                send_mail(mail)
            except ConnectionErrors as error:
                # The remaining mails would each wait for the same timeout.
                schedule_retry(mail, error)
                return
            except Exception as error:
                schedule_retry(mail, error)
            else:
                mail.sent_at = get_current_time()
                mail.body = ""


def discard_expired_mail(now: datetime) -> None:
    statement = delete(OutboxMail).where(
        OutboxMail.sent_at.is_(None), OutboxMail.queued_at < now - MAX_QUEUE_AGE
    )
    with open_session() as session:
        mail_ids = session.scalars(statement.returning(OutboxMail.id)).all()
    if mail_ids:
        logger.warning("Discarded %d mails that were unsent after %s", len(mail_ids), MAX_QUEUE_AGE)


def lock_next_mail(session: Session, now: datetime) -> OutboxMail | None:
    return session.scalar(
        select(OutboxMail)
        .where(OutboxMail.sent_at.is_(None), OutboxMail.next_attempt_at <= now)
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def schedule_retry(mail: OutboxMail, error: Exception) -> None:
    delay = FIRST_RETRY_DELAY * 2 ** min(mail.attempt_count, MAX_RETRY_DOUBLINGS)
    mail.attempt_count += 1
    mail.next_attempt_at = get_current_time() + delay
    logger.warning("Attempt %d to send mail %s failed", mail.attempt_count, mail.id, exc_info=error)


def send_mail(mail: OutboxMail) -> None:
    settings = get_settings()
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Traymark",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[mail.recipient], subject=mail.subject, body=mail.body, subtype=MessageType.plain
    )
    asyncio.run(FastMail(config).send_message(message))
