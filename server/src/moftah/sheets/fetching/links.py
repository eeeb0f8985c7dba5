"""Conversion of share links, as people paste them, to download links."""

import re

from httpx import URL

GOOGLE_PUBLISHED_PATH = re.compile(r"/spreadsheets(?:/u/\d+)?/d/e/([\w-]+)/pub(?:html.*)?")
GOOGLE_SHEET_PATH = re.compile(
    r"/spreadsheets(?:/u/\d+)?/d/([\w-]+)(?:/(?:edit|view|preview|htmlview))?/?"
)
GOOGLE_DRIVE_PATH = re.compile(r"/file(?:/u/\d+)?/d/([\w-]+)(?:/.*)?")


def build_download_url(url: URL) -> URL:
    """Return the URL of the file behind the share link url. Any other URL is returned as it is."""
    if url.host == "docs.google.com":
        return build_google_sheets_url(url)
    if url.host == "drive.google.com":
        match = GOOGLE_DRIVE_PATH.fullmatch(url.path)
        if file_id := match[1] if match else url.params.get("id"):
            return URL("https://drive.google.com/uc", params={"export": "download", "id": file_id})
    if url.host in {"dropbox.com", "www.dropbox.com"}:
        return url.copy_set_param("dl", "1")
    return url


def build_google_sheets_url(url: URL) -> URL:
    """Return the export of all tabs: a pasted link's gid is only the tab that was open."""
    if (match := GOOGLE_PUBLISHED_PATH.fullmatch(url.path)) and "output" not in url.params:
        return URL(f"https://docs.google.com/spreadsheets/d/e/{match[1]}/pub?output=xlsx")
    if match := GOOGLE_SHEET_PATH.fullmatch(url.path):
        return URL(f"https://docs.google.com/spreadsheets/d/{match[1]}/export?format=xlsx")
    return url
