def read_pages(api, cursor=""):
    """Follow hasMore from cursor, and return every page."""
    pages = [api.get("/sync", {"since": cursor}).json()]
    while pages[-1]["hasMore"]:
        pages.append(api.get("/sync", {"since": pages[-1]["cursor"]}).json())
    return pages


def read_latest_cursor(api):
    return read_pages(api)[-1]["cursor"]


def collect_values(pages, resource_name, key="id"):
    return sorted(record[key] for page in pages for record in page["records"].get(resource_name, []))


def count_records(page, *resource_names):
    return [len(page["records"][name]) for name in resource_names]
