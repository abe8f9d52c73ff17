import pytest

from tallyport.mail import MailError
from tallyport.models.accounts import Role
from tallyport.organizations.invitations import INVITATION_LIFETIME, MAIL_LIMIT


def invite_member(owner, email, role="viewer"):
    return owner.client.post("/team/invitations", json={"email": email, "role": role})


def list_invitations(owner):
    return owner.client.get("/team").json()["invitations"]


def get_account_state(account):
    return account.client.get("/sync").json()["account"]


def answer_invitation(account, invitation_id, action="accept"):
    return account.client.post(f"/account/invitations/{invitation_id}/{action}")


@pytest.fixture
def invitation_id(owner, other_owner):
    assert invite_member(owner, other_owner.email.upper(), "operator").status_code == 204
    return list_invitations(owner)[0]["id"]


def test_invitation_mail_names_the_inviter_and_the_web_address(owner, mailer):
    invite_member(owner, "sam@example.com")

    [mail] = mailer.sent_mails
    assert mail.recipient == "sam@example.com"
    assert owner.email in mail.subject
    assert "http://testserver" in mail.body


def test_invitee_sees_the_invitation(owner, other_owner, invitation_id):
    assert other_owner.client.get("/account").json()["invitations"] == [
        {
            "id": invitation_id,
            "organization_name": "My business",
            "owner_email": owner.email,
            "role": "operator",
        }
    ]


def test_accepting_makes_the_organization_the_default(owner, other_owner, invitation_id):
    assert answer_invitation(other_owner, invitation_id).json() == {
        "organization_id": owner.organization_id
    }

    state = get_account_state(other_owner)
    assert (state["organization_id"], state["role"]) == (owner.organization_id, "operator")
    assert list_invitations(owner) == []
    assert answer_invitation(other_owner, invitation_id).status_code == 404


def test_declining_adds_no_member(owner, other_owner, invitation_id):
    answer_invitation(other_owner, invitation_id, "decline")

    team = owner.client.get("/team").json()
    assert (len(team["members"]), team["invitations"]) == (1, [])


def test_only_the_invited_address_can_accept(account_factory, invitation_id):
    assert answer_invitation(account_factory(), invitation_id).status_code == 404


def test_revoked_invitation_cannot_be_accepted(owner, other_owner, invitation_id):
    owner.client.delete(f"/team/invitations/{invitation_id}")

    assert answer_invitation(other_owner, invitation_id).status_code == 404


def test_resending_renews_an_expired_invitation(owner, other_owner, invitation_id, clock, mailer):
    clock.advance_by(INVITATION_LIFETIME)
    assert list_invitations(owner)[0]["is_expired"]
    assert answer_invitation(other_owner, invitation_id).status_code == 404

    owner.client.post(f"/team/invitations/{invitation_id}/resend")

    assert len(mailer.sent_mails) == 2
    assert answer_invitation(other_owner, invitation_id).status_code == 200


def test_inviting_again_replaces_the_role(owner, other_owner, invitation_id):
    invite_member(owner, other_owner.email, "viewer")

    assert [item["role"] for item in list_invitations(owner)] == ["viewer"]


def test_member_cannot_be_invited(owner):
    assert invite_member(owner, owner.email).json()["code"] == "already_member"


def test_owner_role_cannot_be_given(owner):
    member = owner.add_member(Role.VIEWER)

    assert invite_member(owner, "sam@example.com", "owner").status_code == 422
    response = owner.client.put(f"/team/members/{member.user_id}", json={"role": "owner"})
    assert response.status_code == 422


def test_failed_mail_saves_no_invitation(owner, mailer):
    mailer.error = MailError("unreachable")

    assert invite_member(owner, "sam@example.com").json()["code"] == "mail_unavailable"
    assert list_invitations(owner) == []


def test_invitation_mail_is_rate_limited(owner, mailer):
    statuses = [
        invite_member(owner, "a@example.com").status_code for _ in range(MAIL_LIMIT.max_count + 1)
    ]

    assert statuses[-2:] == [204, 429]
    assert len(mailer.sent_mails) == MAIL_LIMIT.max_count


def test_role_change_applies_to_the_next_request(owner):
    member = owner.add_member(Role.OPERATOR)

    owner.client.put(f"/team/members/{member.user_id}", json={"role": "viewer"})

    assert get_account_state(member)["role"] == "viewer"


def test_removal_applies_to_the_next_request(owner):
    member = owner.add_member(Role.OPERATOR)

    assert owner.client.delete(f"/team/members/{member.user_id}").status_code == 204

    headers = {"X-Organization-Id": str(owner.organization_id)}
    assert member.client.get("/sync", headers=headers).status_code == 404
    assert get_account_state(member)["organization_id"] != owner.organization_id


def test_owner_cannot_be_removed_or_demoted(owner):
    path = f"/team/members/{owner.user_id}"

    assert owner.client.delete(path).status_code == 409
    assert owner.client.put(path, json={"role": "viewer"}).status_code == 409


def test_profile_and_organization_names_are_saved(owner):
    owner.client.put("/account", json={"name": " Ada "})
    owner.client.put("/organization", json={"name": "Ada's Kitchen"})

    state = get_account_state(owner)
    assert (state["name"], state["organization_name"]) == ("Ada", "Ada's Kitchen")


def test_default_organization_can_be_switched(owner, other_owner, invitation_id):
    answer_invitation(other_owner, invitation_id)
    organizations = other_owner.client.get("/account").json()["organizations"]
    assert {
        (item["role"], item["owner_email"], item["member_count"]) for item in organizations
    } == {
        ("owner", other_owner.email, 1),
        ("operator", owner.email, 2),
    }

    other_owner.client.put(
        "/account", json={"default_organization_id": other_owner.organization_id}
    )

    assert get_account_state(other_owner)["organization_id"] == other_owner.organization_id


def test_default_organization_requires_a_membership(owner, other_owner):
    body = {"default_organization_id": other_owner.organization_id}

    assert owner.client.put("/account", json=body).status_code == 404


def test_member_who_leaves_returns_to_their_own_organization(owner, other_owner, invitation_id):
    answer_invitation(other_owner, invitation_id)

    assert other_owner.client.post("/organization/leave").status_code == 204

    assert get_account_state(other_owner)["organization_id"] == other_owner.organization_id
    assert len(owner.client.get("/team").json()["members"]) == 1


def test_owner_cannot_leave(owner):
    assert owner.client.post("/organization/leave").json()["code"] == "owner_not_editable"
