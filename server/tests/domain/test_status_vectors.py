from types import SimpleNamespace

import pytest

from perkbell.domain.period import select_anchor_date
from perkbell.domain.status import evaluate_privilege
from tests.support.vectors import load_vectors, parse_date, parse_rule


def evaluate_vector(vector):
    rule = parse_rule(vector["privilege"])
    anchor = select_anchor_date(
        rule, parse_date(vector["membershipStartDate"]), parse_date(vector["birthDate"])
    )
    usages = [
        SimpleNamespace(
            usage_date=parse_date(event["usageDate"]),
            amount=event["amount"],
            is_reverted=event["isReverted"],
        )
        for event in vector["usageEvents"]
    ]
    return evaluate_privilege(rule, anchor, usages, parse_date(vector["today"]))


@pytest.mark.parametrize("vector", load_vectors("status.json"))
def test_evaluation_matches_vector(vector):
    expected = vector["expected"]

    evaluation = evaluate_vector(vector)

    period = evaluation.period
    assert evaluation.status == expected["status"]
    assert evaluation.used_count == expected["usedCount"]
    assert evaluation.remaining_amount == expected["remainingAmount"]
    assert (period and period.start) == parse_date(expected["periodStart"])
    assert (period and period.end) == parse_date(expected["periodEnd"])
    assert (period and period.next_renewal) == parse_date(expected["nextRenewal"])
