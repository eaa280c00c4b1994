from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from traymark.core.models import CenterRecord
from traymark.core.settings import get_settings
from traymark.core.writes import Write


@dataclass(frozen=True)
class MailText:
    subject: str
    body: str

    def fill_placeholders(self, values: Mapping[str, object]) -> "MailText":
        return MailText(self.subject.format_map(values), self.body.format_map(values))


class OutboxMail(CenterRecord, kw_only=True):
    __tablename__ = "outbox_mails"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("sent_at IS NULL")),)

    recipient: Mapped[str]
    subject: Mapped[str]
    # Emptied once the mail is sent, because an invitation's body holds its code.
    body: Mapped[str]
    queued_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    sent_at: Mapped[datetime | None] = mapped_column(default=None)


def is_mail_configured() -> bool:
    return get_settings().smtp_host is not None


def queue_mail(write: Write, recipient: str, mail_text: MailText) -> None:
    """Store a plain-text mail with the transaction. It is sent only after the commit."""
    write.session.add(
        OutboxMail(
            center_id=write.center_id,
            recipient=recipient,
            subject=" ".join(mail_text.subject.split()),
            body=mail_text.body,
            queued_at=write.now,
            next_attempt_at=write.now,
        )
    )
