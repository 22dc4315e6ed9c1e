class RegionImportError(Exception):
    """The import cannot complete. The previous region is unchanged."""
