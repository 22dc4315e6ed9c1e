from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from waykeep.features.accounts.authentication import get_current_user, token_auth
from waykeep.features.contacts import service
from waykeep.features.contacts.schemas import (
    ContactCreateRequest,
    ContactPage,
    ContactResponse,
    ContactUpdateRequest,
)

blueprint = APIBlueprint("contacts", __name__, url_prefix="/api")


@blueprint.get("/contacts")
@blueprint.auth_required(token_auth)
@blueprint.output(ContactPage)
def list_contacts() -> ContactPage:
    contacts = service.list_contacts(get_current_user().id)
    return ContactPage(items=list(map(service.build_contact_response, contacts)), next_cursor=None)


@blueprint.post("/contacts")
@blueprint.auth_required(token_auth)
@blueprint.input(ContactCreateRequest)
@blueprint.output(ContactResponse, status_code=201)
def create_contact(json_data: ContactCreateRequest) -> ContactResponse:
    return service.build_contact_response(service.create_contact(get_current_user(), json_data))


@blueprint.patch("/contacts/<uuid:contact_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(ContactUpdateRequest)
@blueprint.output(ContactResponse)
def update_contact(contact_id: UUID, json_data: ContactUpdateRequest) -> ContactResponse:
    contact = service.update_contact(get_current_user(), contact_id, json_data)
    return service.build_contact_response(contact)


@blueprint.delete("/contacts/<uuid:contact_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_contact(contact_id: UUID) -> None:
    service.delete_contact(get_current_user(), contact_id)
