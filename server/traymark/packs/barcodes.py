"""A barcode has 12 digits: a device number (5), a sequence number (6) and a Luhn digit."""

from typing import Annotated

from pydantic import AfterValidator, StringConstraints


def compute_check_digit(digits: str) -> int:
    total = 0
    for index, digit in enumerate(reversed(digits)):
        product = int(digit) * (2 if index % 2 == 0 else 1)
        total += product // 10 + product % 10
    return -total % 10


def build_barcode(device_number: int, sequence_number: int) -> str:
    digits = f"{device_number:05}{sequence_number:06}"
    return f"{digits}{compute_check_digit(digits)}"


def validate_check_digit(barcode: str) -> str:
    if compute_check_digit(barcode[:-1]) != int(barcode[-1]):
        raise ValueError("the check digit does not match")
    return barcode


Barcode = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{12}$"), AfterValidator(validate_check_digit)
]
