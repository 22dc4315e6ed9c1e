import click
from flask.cli import AppGroup

from waykeep.core.errors import NotFoundError
from waykeep.features.accounts import service

command_group = AppGroup("accounts", help="Manage accounts.")


@command_group.command("grant-moderator")
@click.argument("email")
def grant_moderator(email: str) -> None:
    """Let the account with EMAIL review reported content."""
    try:
        service.grant_moderator_role(email.strip().lower())
    except NotFoundError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"{email} is a moderator.")
