"""Sends requests as the app does: a timeout or a 5xx is retried until the script's deadline."""

import time
from dataclasses import dataclass, field
from typing import Any

import httpx

REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.3


@dataclass
class Connection:
    client: httpx.Client
    deadline: float
    token: str | None = None
    failed_statuses: list[int] = field(default_factory=list)
    unanswered_count: int = 0

    def send_once(self, method: str, path: str, **options: Any) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self.client.request(
            method, path, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS, **options
        )

    def send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        while time.monotonic() < self.deadline:
            try:
                response = self.send_once(method, path, **options)
            except httpx.TransportError:
                self.unanswered_count += 1
            else:
                if response.is_success:
                    return response
                if not response.is_server_error:
                    raise RuntimeError(f"{method} {path}: {response.status_code} {response.text}")
                self.failed_statuses.append(response.status_code)
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} did not succeed before the deadline")

    def get_json(self, path: str, **parameters: str) -> Any:
        return self.send_request("GET", path, params=parameters).json()

    def post_json(self, path: str, **body: object) -> Any:
        return self.send_request("POST", path, json=body).json()
