"""Runs the fault scripts, on loopback and on a private PostgreSQL cluster."""

import argparse
import sys

from faults.cluster import run_cluster
from faults.scripts import SCRIPTS


def main() -> None:
    parser = argparse.ArgumentParser(prog="npm run faults --", description=__doc__)
    parser.add_argument("--only", choices=SCRIPTS, action="append", help="default: all")
    has_failure = False
    names = parser.parse_args().only or SCRIPTS
    with run_cluster() as cluster:
        for name in names:
            print(f"{name}: {SCRIPTS[name].__doc__}", flush=True)
            result = SCRIPTS[name](cluster)
            print(f"  {'PASS' if result.is_pass else 'FAIL'} {result.format_summary()}", flush=True)
            has_failure |= not result.is_pass
    sys.exit(has_failure)


if __name__ == "__main__":
    main()
