"""Text search. SQLite's LIKE folds only ASCII case, so searchable models store normalized text."""

import re
import unicodedata

from django.db.models import Q

# Latin accents only: the combining marks of Indic scripts are letters.
_LATIN_ACCENTS = re.compile("[\u0300-\u036f]")
_PHONE_QUERY = re.compile(r"[\d\s+()-]+")
_MAX_QUERY_WORD_COUNT = 10


def normalize_search_text(text: str) -> str:
    return _LATIN_ACCENTS.sub("", unicodedata.normalize("NFKD", text)).replace("’", "'").lower()


def build_search_filter(query: str) -> Q:
    """Match search_text against every word of query, or against its digits if query is a phone number."""
    if _PHONE_QUERY.fullmatch(query):
        digits = "".join(str(unicodedata.decimal(character)) for character in query if character.isdecimal())
        # A leading zero is either the trunk prefix, which E.164 omits, or a digit inside the number.
        return Q(search_text__contains=digits) | Q(search_text__contains=f"+91{digits.removeprefix('0')}")
    words = normalize_search_text(query).split()[:_MAX_QUERY_WORD_COUNT]
    return Q(*(("search_text__contains", word) for word in words))
