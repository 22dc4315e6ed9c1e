"""Demo drivers, reviews, tours, bookings and quiz results."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from random import Random

from anyascii import anyascii

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.features.accounts.models import User
from waykeep.features.drivers.models import DriverProfile, DriverReview, DriverUpvote, VehicleType
from waykeep.features.quiz.models import QuizRound
from waykeep.features.quiz.question_bank import OPTION_COUNT, load_questions
from waykeep.features.quiz.service import QUESTIONS_PER_ROUND
from waykeep.features.tours.availability import get_local_date
from waykeep.features.tours.models import Booking, BookingStatus, TourCover, TourOffer

DEMO_DATA = tomllib.loads((Path(__file__).parents[1] / "data/community.toml").read_text("utf-8"))


def seed_community(users_by_role: dict[str, User]) -> None:
    random = Random(0)
    reviewers = [
        create_user(f"{first_name} {last_name}", random)
        for first_name in DEMO_DATA["first_names"]
        for last_name in DEMO_DATA["last_names"]
    ]
    drivers = create_drivers(users_by_role["operator"], random)
    # The last driver has no ratings.
    for rank, driver in enumerate(drivers[:-1]):
        create_ratings(driver, rank, reviewers, random)
    tours = create_tours(drivers)
    create_bookings(tours, users_by_role, reviewers, random)
    for role, scores in {"traveller": [2, 3, 3, 4], "contact": [3, 5], "operator": [4]}.items():
        create_quiz_results(users_by_role[role], scores, random)
    db.session.commit()


def get_past_time(days: float) -> datetime:
    return get_current_time() - timedelta(days=days)


def create_user(name: str, random: Random) -> User:
    user = User(
        email=f"{anyascii(name).lower().replace(' ', '.')}@example.com",
        display_name=name,
        # France reserves the 06 39 98 range for fiction.
        phone=f"+3363998{random.randrange(1000, 10000)}",
        time_zone="Europe/Monaco",
    )
    db.session.add(user)
    return user


def create_drivers(operator: User, random: Random) -> list[DriverProfile]:
    drivers = [
        DriverProfile(
            user=operator if name == operator.display_name else create_user(name, random),
            display_name=name,
            vehicle_type=VehicleType(vehicle_type),
            seats=seats,
            area=area,
            make=make,
            colour=colour,
            plate=f"{random.choice('BCDEFGH')}{random.randrange(100, 1000)}",
        )
        for name, vehicle_type, seats, area, make, colour in DEMO_DATA["drivers"]
    ]
    db.session.add_all(drivers)
    db.session.flush()
    return drivers


def create_ratings(driver: DriverProfile, rank: int, reviewers: list[User], random: Random) -> None:
    """A higher `rank` gives fewer and lower ratings."""
    authors = random.sample(reviewers, 54 - 2 * rank - random.randrange(6))
    unused_comments = {int(stars): list(texts) for stars, texts in DEMO_DATA["comments"].items()}
    for author in authors:
        [stars] = random.choices([5, 4, 3, 2], weights=[60, 6 + 2 * rank, 1 + rank / 2, rank / 5])
        comments = unused_comments[stars]
        has_comment = comments and random.random() < 0.4
        db.session.add(
            DriverReview(
                driver=driver,
                author=author,
                stars=stars,
                comment=comments.pop(random.randrange(len(comments))) if has_comment else None,
                created_at=get_past_time(days=random.uniform(1, 240)),
            )
        )
        driver.rating_sum += stars
        driver.rating_count += 1
        if stars == 5 and random.random() < 0.7:
            db.session.add(DriverUpvote(driver_id=driver.id, user_id=author.id))
            driver.upvotes += 1


def create_tours(drivers: list[DriverProfile]) -> list[TourOffer]:
    drivers_by_name = {driver.display_name: driver for driver in drivers}
    tours = []
    for index, offer in enumerate(DEMO_DATA["tours"]):
        operator = drivers_by_name[offer["operator"]]
        today = get_local_date(operator.user)
        tours.append(
            TourOffer(
                operator=operator,
                title=offer["title"],
                description=offer["description"],
                seats=operator.seats,
                price_text=offer["price_text"],
                dates=[today + timedelta(days=days) for days in offer["days_ahead"]],
                area=offer["area"],
                cover=TourCover(offer["cover"]),
                created_at=get_past_time(days=30 - index),
            )
        )
    db.session.add_all(tours)
    return tours


def create_bookings(
    tours: list[TourOffer], users_by_role: dict[str, User], others: list[User], random: Random
) -> None:
    old_town, dolceacqua, cap_ferrat, menton, eze = tours
    traveller, contact = users_by_role["traveller"], users_by_role["contact"]
    # Oldest first: user, tour, index into the tour's dates, party size, status.
    bookings = [
        (traveller, cap_ferrat, 0, 2, BookingStatus.ACCEPTED),
        (others[0], eze, 0, 6, BookingStatus.ACCEPTED),
        (traveller, old_town, 0, 3, BookingStatus.CANCELLED),
        (others[7], eze, 1, 12, BookingStatus.ACCEPTED),
        (others[14], eze, 2, 2, BookingStatus.CANCELLED),
        (others[21], cap_ferrat, 1, 8, BookingStatus.ACCEPTED),
        (traveller, cap_ferrat, 1, 4, BookingStatus.DECLINED),
        (contact, eze, 1, 2, BookingStatus.ACCEPTED),
        (traveller, menton, 0, 2, BookingStatus.ACCEPTED),
        (others[28], eze, 1, 18, BookingStatus.REQUESTED),
        (traveller, dolceacqua, 0, 2, BookingStatus.REQUESTED),
        (others[35], eze, 2, 5, BookingStatus.REQUESTED),
        (others[42], eze, 1, 3, BookingStatus.REQUESTED),
    ]
    db.session.add_all(
        Booking(
            user=user,
            tour=tour,
            date=tour.dates[date_index],
            party_size=party_size,
            pickup=random.choice(DEMO_DATA["pickups"]),
            status=status,
            created_at=get_past_time(days=len(bookings) - index - 0.9),
        )
        for index, (user, tour, date_index, party_size, status) in enumerate(bookings)
    )


def create_quiz_results(user: User, scores: list[int], random: Random) -> None:
    for round_index, score in enumerate(scores):
        questions = random.sample(list(load_questions().values()), QUESTIONS_PER_ROUND)
        answers = {question.id: question.correct_index for question in questions}
        for question in questions[score:]:
            answers[question.id] = (question.correct_index + 1) % OPTION_COUNT
        played_at = get_past_time(days=3 * (len(scores) - round_index))
        db.session.add(
            QuizRound(
                user_id=user.id,
                question_ids=list(answers),
                answers=answers,
                score=score,
                played_at=played_at,
                created_at=played_at,
            )
        )
