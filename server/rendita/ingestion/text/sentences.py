"""Reduction of listing text to the plain form that the extraction rules are written for."""

import html
import re
import unicodedata
from collections.abc import Iterator

# Bounded, because html.unescape raises on a reference with thousands of digits.
_CHARACTER_REFERENCE = re.compile(r"&#?\w{1,10};")
_BLOCK_TAG = re.compile(r"</?(?:br|p|div|li|ul|tr|h[1-6])\b[^<>]{0,200}>")
_INLINE_TAG = re.compile(r"</?[a-z][^<>]{0,200}>")
# Applied before the conversion to ASCII, which would drop most of these symbols.
_REPLACEMENTS = {
    "€": " eur ",
    "\N{RIGHT SINGLE QUOTATION MARK}": "'",
    "\N{EN DASH}": " - ",
    "\N{EM DASH}": " - ",
    "•": "\n",
    "\r": "\n",
    "\t": " ",
    "*": " ",
    "_": " ",
}
_HYPHEN_IN_WORD = re.compile(r"-(?<=[a-z]-)(?=[a-z])")
_ABBREVIATION_PERIOD = re.compile(
    r"\.(?:(?<=\benv\.)|(?<=\bapprox\.)|(?<=\bcopro\.)|(?<=\bfonc\.)|(?<=\bmens\.)|(?<=\btrim\.))"
)
_SENTENCE_END = re.compile(r"[.!?;|](?!(?<=\d\.)\d)")
_REPEATED_SPACES = re.compile(r"   *")
_VALUE_ON_NEXT_LINE = re.compile(r": ?\n[ \n]{0,4}(?=\d)")


def convert_to_ascii(text: str) -> str:
    """Remove accents, and drop the characters that have no ASCII form."""
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()


def simplify_text(text: str) -> str:
    """Return `text` in lower-case ASCII without HTML, with one sentence on each line.

    Tags are removed by pattern because an HTML parser would cost more than all the rules
    together, and the result is never stored or displayed.
    """
    text = _CHARACTER_REFERENCE.sub(lambda match: html.unescape(match.group()), text)
    for symbol, replacement in _REPLACEMENTS.items():
        text = text.replace(symbol, replacement)
    text = convert_to_ascii(text).lower().replace("t.f.", "tf")
    text = _INLINE_TAG.sub(" ", _BLOCK_TAG.sub("\n", text))
    text = _HYPHEN_IN_WORD.sub(" ", text)
    text = _SENTENCE_END.sub("\n", _ABBREVIATION_PERIOD.sub(" ", text))
    return _VALUE_ON_NEXT_LINE.sub(": ", _REPEATED_SPACES.sub(" ", text))


def find_sentence_spans(text: str, keyword: str) -> Iterator[tuple[int, int]]:
    """Yield the start and end index of each line in which a word starts with `keyword`."""
    end = 0
    while (keyword_index := text.find(keyword, end)) != -1:
        if text[keyword_index - 1 : keyword_index].isalpha():
            end = keyword_index + 1
            continue
        start = text.rfind("\n", 0, keyword_index) + 1
        end = text.find("\n", keyword_index)
        if end == -1:
            end = len(text)
        yield start, end
