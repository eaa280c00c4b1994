"""Prints the mail that the development server sends. Usage: mail_sink.py [PORT]"""

import argparse
import asyncio
from contextlib import suppress
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

HOST = "127.0.0.1"
DEFAULT_PORT = 8025


class PrintingHandler:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(("plain",))
        print(f"--- Mail to {', '.join(envelope.rcpt_tos)}: {message['Subject']}")
        print(body.get_content() if body else "", flush=True)
        return "250 OK"


async def serve_smtp(port: int) -> None:
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(PrintingHandler()), HOST, port)
    print(f"Mail sink listening on {HOST}:{port}", flush=True)
    await server.serve_forever()


def main() -> None:
    parser = argparse.ArgumentParser(description="Print each mail that arrives over SMTP.")
    parser.add_argument("port", type=int, nargs="?", default=DEFAULT_PORT)
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(parser.parse_args().port))


if __name__ == "__main__":
    main()
