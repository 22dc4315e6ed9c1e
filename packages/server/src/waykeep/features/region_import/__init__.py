"""The import of an OpenStreetMap extract."""
