class FakeTaskDispatcher:
    """Records tasks without running them."""

    def __init__(self) -> None:
        self.calls: list[tuple[str, ...]] = []

    def dispatch_task(self, name: str, *arguments: str) -> None:
        self.calls.append((name, *arguments))
