"""Renders synthetic text lines that resemble crops of sake labels."""
