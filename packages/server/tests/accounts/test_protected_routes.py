import re
from uuid import uuid4

PUBLIC_OPERATIONS = {
    "post /api/auth/codes",
    "post /api/auth/sessions",
    "get /api/driver-photos/{photo_id}",
    "get /api/health",
    "get /api/region",
    "get /api/tiles/{z}/{x}/{y}.mvt",
}


def test_every_route_except_the_public_ones_needs_a_token(app, client):
    unprotected_operations = {
        f"{method} {path}"
        for path, operations in app.spec["paths"].items()
        for method in operations
        if client.open(re.sub(r"{\w+}", str(uuid4()), path), method=method).status_code != 401
    }

    assert unprotected_operations == PUBLIC_OPERATIONS
