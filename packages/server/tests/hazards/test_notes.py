from uuid import uuid4

import pytest

from tests.factories.hazards import HazardFactory, HazardNoteFactory


def add_note(client, hazard, **body):
    return client.post(f"/api/hazards/{hazard.id}/notes", json=body)


def create_notes(hazard, clock, texts):
    for text in texts:
        clock.advance_time(minutes=1)
        HazardNoteFactory(hazard=hazard, text=text)


def test_note_does_not_show_its_author(user_client):
    hazard = HazardFactory()
    add_note(user_client, hazard, text="Deep")

    [note] = user_client.get(f"/api/hazards/{hazard.id}").json["notes"]

    assert note.keys() == {"id", "hazardId", "text", "hidden", "createdAt"}


def test_detail_has_the_five_latest_notes_and_the_total(user_client, clock):
    hazard = HazardFactory()
    create_notes(hazard, clock, "abcdefg")

    detail = user_client.get(f"/api/hazards/{hazard.id}").json

    assert [note["text"] for note in detail["notes"]] == list("gfedc")
    assert detail["noteCount"] == 7


def test_second_page_continues_the_notes(user_client, clock):
    hazard = HazardFactory()
    create_notes(hazard, clock, "abc")
    url = f"/api/hazards/{hazard.id}/notes"
    cursor = user_client.get(url, query_string={"limit": 2}).json["nextCursor"]

    page = user_client.get(url, query_string={"cursor": cursor}).json

    assert ([note["text"] for note in page["items"]], page["nextCursor"]) == (["a"], None)


@pytest.mark.parametrize(
    ("text", "expected_status_code"), [("é" * 280, 201), ("é" * 281, 422), (" \n", 422)]
)
def test_note_has_1_to_280_characters(user_client, text, expected_status_code):
    assert add_note(user_client, HazardFactory(), text=text).status_code == expected_status_code


def test_replayed_note_is_stored_once(user_client):
    hazard = HazardFactory()
    note_id = str(uuid4())

    add_note(user_client, hazard, id=note_id, text="Deep")
    add_note(user_client, hazard, id=note_id, text="Deep")

    assert user_client.get(f"/api/hazards/{hazard.id}").json["noteCount"] == 1


def test_id_of_another_users_note_is_refused(user_client):
    hazard = HazardFactory()
    note = HazardNoteFactory(hazard=hazard)

    assert add_note(user_client, hazard, id=str(note.id), text="Deep").json["code"] == "id_conflict"


def test_notes_are_limited_across_hazards(user_client):
    hazard = HazardFactory()
    for _ in range(30):
        add_note(user_client, hazard, text="Deep")

    response = add_note(user_client, HazardFactory(), text="Deep")

    assert (response.status_code, response.json["code"]) == (429, "note_limit_reached")


def test_account_deletion_anonymises_notes(user, user_client):
    note = HazardNoteFactory(author_id=user.id, text="Deep")

    user_client.delete("/api/me")

    assert (note.author_id, note.text) == (None, "Deep")
