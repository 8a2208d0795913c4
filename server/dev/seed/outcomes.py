"""Generates the outcome of a visit, in the format of the scenarios in dev/seed/audits.json."""

from datetime import datetime, timedelta
from random import Random

from aislemark.audits.models import AnswerValue, AuditStatus
from aislemark.extensions import db
from aislemark.models import JsonObject
from aislemark.stores.models import Store
from aislemark.templates.models import Template
from aislemark.templates.questions import list_questions
from aislemark.visits.models import Visit
from dev.seed.context import HISTORY_DAY_COUNT, SeedContext, derive_id

# `failRates` is the probability of a "No" at the start of the history and today.
DEFAULT_STORE_PROFILE = {"failRates": [0.15, 0.08], "recurringFindings": [], "unauditedDayCount": 0}
FIRST_CHECK_IN_TIME = timedelta(hours=9)
CHECK_IN_INTERVAL = timedelta(minutes=110)
MAX_DURATION_MINUTES = 40
FAILED_CHECK_IN_RATE = 0.08
NOT_APPLICABLE_RATE = 0.35


class OutcomeGenerator:
    """Seeds each outcome with the visit's ID, so every run generates the same one."""

    def __init__(self, context: SeedContext, profiles: JsonObject, now: datetime) -> None:
        self.now = now
        self.today = context.today
        self.question_profiles = profiles["questions"]
        self.auditor_profiles = {
            context.get_user(login).id: profile for login, profile in profiles["auditors"].items()
        }
        self.store_profiles = {
            derive_id(context.id_namespace, Store, code): profile
            for code, profile in profiles["stores"].items()
        }

    def get_store_profile(self, visit: Visit) -> JsonObject:
        return {**DEFAULT_STORE_PROFILE, **self.store_profiles.get(visit.store_id, {})}

    def calculate_fail_rate(self, visit: Visit, question_text: str) -> float:
        store_profile = self.get_store_profile(visit)
        if question_text in store_profile["recurringFindings"]:
            return 1
        first_rate, last_rate = store_profile["failRates"]
        age_fraction = (self.today - visit.date).days / HISTORY_DAY_COUNT
        return float(
            (last_rate + (first_rate - last_rate) * age_fraction)
            * self.auditor_profiles[visit.assignee_id]["failFactor"]
            * self.question_profiles[question_text]["failFactor"]
        )

    def generate_answer(self, visit: Visit, question: JsonObject, random: Random) -> JsonObject:
        profile = self.question_profiles[question["text"]]
        if "naComment" in profile and random.random() < NOT_APPLICABLE_RATE:
            value, comment = AnswerValue.NA, profile["naComment"]
        elif random.random() < self.calculate_fail_rate(visit, question["text"]):
            value, comment = AnswerValue.NO, random.choice(profile["comments"])
        else:
            value, comment = AnswerValue.YES, random.choice([profile.get("passComment"), None])
        has_photo = question["photoRequired"] or (value == AnswerValue.NO and "photo" in profile)
        photos = [profile["photo"]] if has_photo else []
        return {"value": value, "comment": comment, "photos": photos}

    def generate_outcome(self, visit: Visit) -> JsonObject:
        random = Random(visit.id.int)
        is_missed = (
            random.random() < self.auditor_profiles[visit.assignee_id]["missRate"]
            or (self.today - visit.date).days < self.get_store_profile(visit)["unauditedDayCount"]
        )
        checked_in_at = (
            visit.starts_at
            + FIRST_CHECK_IN_TIME
            + CHECK_IN_INTERVAL * visit.order
            + timedelta(minutes=random.uniform(0, 20))
        )
        latest_check_in_at = self.now - timedelta(minutes=MAX_DURATION_MINUTES)
        if visit.order == 0:
            # Gives today some progress even before working hours.
            checked_in_at = min(checked_in_at, latest_check_in_at)
        has_audit = not is_missed and visit.starts_at <= checked_in_at <= latest_check_in_at
        failed_check_in = {"minutesEarlier": 5, "distanceM": random.uniform(320, 480)}
        has_failed_check_in = random.random() < FAILED_CHECK_IN_RATE and has_audit
        questions = list_questions(db.session.get_one(Template, visit.template_id).categories)
        return {
            "hasAudit": has_audit,
            "checkedInAt": checked_in_at,
            "failedCheckIns": [failed_check_in] if has_failed_check_in else [],
            "distanceM": random.uniform(4, 60),
            "accuracyM": random.randint(5, 28),
            "durationMinutes": random.uniform(16, MAX_DURATION_MINUTES),
            "status": AuditStatus.APPROVED,
            "reviewer": random.choice(["reviewer", "anitha"]),
            "reviewDelayMinutes": random.uniform(20, 100),
            "answers": {
                question["text"]: self.generate_answer(visit, question, random)
                for question in questions
            },
        }
