import pytest

from tests.support.factories import TemplateFactory, UserFactory, commit_organisation
from tests.support.templates import (
    build_payload,
    get_templates,
    send_archive,
    send_deletion,
    send_update,
)

parametrize_changes = pytest.mark.parametrize(
    "send_change", [send_update, send_deletion, send_archive]
)


@pytest.fixture
def published_template():
    return TemplateFactory()


@pytest.fixture
def draft(published_template):
    return TemplateFactory(family_id=published_template.id, version=2, published=False)


def test_auditor_pulls_no_draft(sign_in, draft):
    assert sign_in(UserFactory()).pull_ids("templates") == [str(draft.family_id)]


def test_publishing_sends_the_version_to_auditors(manager_client, sign_in, draft):
    send_update(manager_client, draft, published=True)

    assert str(draft.id) in sign_in(UserFactory()).pull_ids("templates")


def test_new_version_keeps_question_ids_and_the_published_version(
    manager_client, published_template
):
    response = send_update(
        manager_client, published_template, categories=published_template.categories
    )

    assert {
        template["version"]: (template["name"], template["categories"])
        for template in get_templates(response)
    } == {
        1: (published_template.name, published_template.categories),
        2: ("Food safety", published_template.categories),
    }


def test_published_version_cannot_be_changed(manager_client, published_template):
    response = send_update(manager_client, published_template, templateId=published_template.id)

    assert response.json["code"] == "template_published"


def test_published_version_cannot_be_deleted(manager_client, published_template):
    assert send_deletion(manager_client, published_template).json["code"] == "template_published"


def test_new_version_cannot_take_the_id_of_another_template(manager_client, published_template):
    response = send_update(manager_client, published_template, templateId=TemplateFactory().id)

    assert response.json["code"] == "already_exists"


@pytest.mark.parametrize("published", [False, True])
def test_second_user_to_start_a_version_conflicts(
    manager_client, other_client, published_template, published
):
    send_update(other_client, published_template, published=published)

    assert send_update(manager_client, published_template).json["code"] == "edit_conflict"


def test_same_user_cannot_start_a_second_draft(manager_client, published_template):
    send_update(manager_client, published_template)

    assert send_update(manager_client, published_template).json["code"] == "edit_conflict"


@pytest.mark.parametrize("send_change", [send_update, send_deletion])
def test_change_to_an_outdated_draft_conflicts(manager_client, other_client, draft, send_change):
    send_update(other_client, draft)

    assert send_change(manager_client, draft).json["code"] == "edit_conflict"


def test_own_consecutive_updates_do_not_conflict(manager_client, draft):
    send_update(manager_client, draft)

    assert send_update(manager_client, draft, published=True).status_code == 200


def test_deleted_draft_is_not_pulled(manager_client, draft):
    send_deletion(manager_client, draft)

    assert manager_client.pull_ids("templates") == [str(draft.family_id)]


def test_deleted_draft_cannot_be_updated(manager_client, draft):
    send_deletion(manager_client, draft)

    assert send_update(manager_client, draft).json["code"] == "template_draft_deleted"


def test_version_number_of_a_deleted_draft_is_reused(manager_client, published_template, draft):
    send_deletion(manager_client, draft)

    response = send_update(manager_client, published_template)

    assert {template["version"] for template in get_templates(response)} == {1, 2}


def test_create_replaces_a_deleted_first_version(manager_client):
    first_draft = TemplateFactory(published=False)
    send_deletion(manager_client, first_draft)

    response = manager_client.send_item(
        "template", "create", build_payload(), entity_id=first_draft.id
    )

    assert [template["name"] for template in get_templates(response)] == ["Food safety"]


def test_create_does_not_replace_a_published_version(manager_client, published_template):
    response = manager_client.send_item(
        "template", "create", build_payload(), entity_id=published_template.id
    )

    assert response.json["code"] == "already_exists"


@pytest.mark.parametrize("archived", [True, False])
def test_archive_and_restore_change_every_version(manager_client, draft, archived):
    send_archive(manager_client, draft, archived=not archived)

    response = send_archive(manager_client, draft, archived=archived)

    assert [bool(template["archivedAt"]) for template in get_templates(response)] == [archived] * 2


def test_new_version_of_an_archived_family_is_archived(
    manager_client, other_client, published_template
):
    send_archive(other_client, published_template)

    response = send_update(manager_client, published_template, published=True)

    assert [bool(template["archivedAt"]) for template in get_templates(response)] == [True, True]


@parametrize_changes
def test_change_signals_other_phones(manager_client, connect_socket, draft, send_change):
    socket = connect_socket(UserFactory())

    send_change(manager_client, draft)

    assert len(socket.get_received()) == 1


@parametrize_changes
def test_change_needs_the_templates_module(sign_in, draft, send_change):
    assert send_change(sign_in(UserFactory()), draft).status_code == 403


@parametrize_changes
def test_change_to_another_organisation_returns_404(manager_client, send_change):
    foreign_draft = TemplateFactory(organisation_id=commit_organisation(), published=False)

    assert send_change(manager_client, foreign_draft).status_code == 404
