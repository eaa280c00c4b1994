from collections.abc import Sequence


def allocate_cents(total_cents: int, weights: Sequence[int]) -> list[int]:
    """Split `total_cents` in proportion to `weights`, by the largest remainder method.

    The shares add up to `total_cents`, unless all weights are zero: then all shares are zero.
    Between equal remainders, the lower index gets the extra cent.
    """
    total_weight = sum(weights)
    if total_weight == 0:
        return [0] * len(weights)
    shares = [total_cents * weight // total_weight for weight in weights]
    remainders = [total_cents * weight % total_weight for weight in weights]
    indexes = sorted(range(len(weights)), key=lambda index: -remainders[index])
    for index in indexes[: total_cents - sum(shares)]:
        shares[index] += 1
    return shares


def divide_cents(total_cents: int, divisor: int) -> int:
    """Divide and round half up, in integer arithmetic."""
    return (2 * total_cents + divisor) // (2 * divisor)
