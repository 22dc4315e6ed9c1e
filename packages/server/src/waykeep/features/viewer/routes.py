"""The contact's web page. The link's token is its only credential."""

from contextlib import suppress

from apiflask import APIBlueprint
from flask import redirect, render_template, request, url_for
from werkzeug import Response

from waykeep.core.errors import ConflictError, NotFoundError
from waykeep.features.deliveries.messages import format_age
from waykeep.features.links import service as links_service
from waykeep.features.links.models import Link
from waykeep.features.links.watches import build_watch, get_traveller_name
from waykeep.features.regions.service import find_region
from waykeep.features.viewer import page

blueprint = APIBlueprint("viewer", __name__, url_prefix="/v", enable_openapi=False)

PRIVACY_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data: blob:; worker-src 'self' blob:; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
}


@blueprint.after_request
def add_privacy_headers(response: Response) -> Response:
    response.headers.update(PRIVACY_HEADERS)
    return response


@blueprint.errorhandler(NotFoundError)
def show_unknown_link(_error: NotFoundError) -> tuple[str, int]:
    return render_template("viewer/unknown_link.html"), 404


@blueprint.get("/<token>")
def show_watch(token: str) -> str:
    """Only a refresh counts as a view, because messaging apps fetch links to preview them."""
    link = links_service.get_link_by_token(token)
    if "refresh" in request.args:
        links_service.record_view(link)
    return render_watch(link)


@blueprint.post("/<token>/acknowledge")
def acknowledge_alert(token: str) -> Response:
    # If the event has ended meanwhile, the page that follows says so.
    with suppress(ConflictError):
        links_service.acknowledge_alert(links_service.get_link_by_token(token))
    return redirect(url_for(".show_watch", token=token), code=303)


@blueprint.get("/<token>/opt-out")
def show_opt_out(token: str) -> str:
    link = links_service.get_link_by_token(token)
    return render_template(
        "viewer/opt_out.html",
        token=token,
        traveller_name=get_traveller_name(link.event.user),
        is_opted_out=link.contact.is_opted_out,
    )


@blueprint.post("/<token>/opt-out")
def set_opt_out(token: str) -> Response:
    link = links_service.get_link_by_token(token)
    links_service.set_opt_out(link, is_opted_out="resume" not in request.form)
    return redirect(url_for(".show_opt_out", token=token), code=303)


def render_watch(link: Link) -> str:
    watch = build_watch(link)
    point = watch.last_point
    region = find_region()
    return render_template(
        "viewer/watch.html",
        token=link.token,
        watch=watch,
        summary=page.build_summary(watch),
        emergency_number=region and region.emergency_number,
        directions_url=point
        and page.build_directions_url(point.lat, point.lng, request.user_agent.string),
        trail=[[trail_point.lng, trail_point.lat] for trail_point in watch.trail],
        format_age=format_age,
        format_local_time=lambda time: page.format_local_time(time, watch.time_zone),
    )
