def import_demo_region_if_missing() -> None:
    pass
