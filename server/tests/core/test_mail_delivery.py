from datetime import timedelta

import pytest
import time_machine
from pydantic import ValidationError

from tests.concurrency import run_concurrently
from tests.mail_server import ReceivedMail
from traymark.core.clock import get_current_time
from traymark.core.mail import MailText, OutboxMail, queue_mail
from traymark.core.mail_delivery import MAX_QUEUE_AGE, deliver_queued_mail
from traymark.core.settings import Settings, get_settings
from traymark.core.writes import open_write


def add_mail(center, recipient="lin@example.com", subject="Subject", body="Body"):
    with open_write(center.id) as write:
        queue_mail(write, recipient, MailText(subject, body))


def deliver_after(delay):
    with time_machine.travel(get_current_time() + delay):
        deliver_queued_mail()


def test_chinese_mail_arrives_unchanged(center, mail_server):
    add_mail(center, subject="无菌物品存放区：湿度报警", body="湿度 72 %")

    deliver_queued_mail()

    assert mail_server.mails == [
        ReceivedMail("lin@example.com", "无菌物品存放区：湿度报警", "湿度 72 %")
    ]


def test_line_break_in_subject_adds_no_header(center, mail_server):
    add_mail(center, subject="Store\r\nBcc: other@example.com")

    deliver_queued_mail()

    assert [mail.subject for mail in mail_server.mails] == ["Store Bcc: other@example.com"]


def test_body_is_erased_after_sending(center, mail_server):
    add_mail(center, body="Your code is 1234")

    deliver_queued_mail()

    assert [mail.body for mail in center.list_records(OutboxMail)] == [""]


def test_mail_is_not_sent_before_its_commit(center, mail_server):
    with open_write(center.id) as write:
        queue_mail(write, "lin@example.com", MailText("Subject", "Body"))
        write.session.flush()
        deliver_queued_mail()

        assert mail_server.mails == []


def test_mail_is_retried_after_the_server_returns(center, mail_server):
    add_mail(center)
    mail_server.stop()
    deliver_queued_mail()
    mail_server.start()

    deliver_after(timedelta(minutes=1))

    assert len(mail_server.mails) == 1


def test_refused_recipient_does_not_block_other_mail(center, mail_server):
    mail_server.refused_recipients.add("left@example.com")
    add_mail(center, "left@example.com")
    add_mail(center, "lin@example.com")

    deliver_queued_mail()

    assert [mail.recipient for mail in mail_server.mails] == ["lin@example.com"]


def test_concurrent_workers_send_each_mail_once(center, mail_server):
    recipients = [f"user{index}@example.com" for index in range(8)]
    for recipient in recipients:
        add_mail(center, recipient)

    run_concurrently(*[deliver_queued_mail] * 4)

    assert sorted(mail.recipient for mail in mail_server.mails) == recipients


def test_expired_mail_is_discarded_unsent(center, mail_server):
    add_mail(center)

    deliver_after(MAX_QUEUE_AGE + timedelta(minutes=1))

    assert mail_server.mails == []
    assert center.list_records(OutboxMail) == []


def test_mail_stays_queued_without_smtp_host(center, mail_server, monkeypatch):
    monkeypatch.setattr(get_settings(), "smtp_host", None)
    add_mail(center)

    deliver_queued_mail()

    assert [mail.attempt_count for mail in center.list_records(OutboxMail)] == [0]


def test_smtp_host_requires_a_sender():
    with pytest.raises(ValidationError, match="MAIL_FROM is required"):
        Settings(smtp_host="127.0.0.1", mail_from=None)
