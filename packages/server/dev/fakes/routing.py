class FakeRoutingService:
    """Returns a straight-line route with steps."""
