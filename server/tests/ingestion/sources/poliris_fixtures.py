"""Invented Poliris rows. Columns are numbered here, independently of the parser's table."""

import io
import zipfile

DEFAULT_VALUES = {
    1: "agence",
    2: "REF-1",
    3: "Vente",
    4: "Appartement",
    5: "20260",
    6: "Calvi",
    11: "189000.00",
    16: "42.5",
    18: "2",
    19: "1",
    20: "T2 près du port",
    21: "Séjour ensoleillé.<BR>Taxe foncière : 640 €",
    23: "999",
    27: "1985",
    85: "https://photos.test/1.jpg",
    105: "0199001234",
    122: "Commentaire privé",
    164: "https://photos.test/10.jpg",
    175: "501",
    177: "C",
    179: "VI",
    201: "NON",
    260: "720",
    273: "https://photos.test/30.jpg",
    298: "42.566",
    299: "8.757",
    301: "4.12",
}


def build_line(overrides=None, column_count=334):
    values = DEFAULT_VALUES | (overrides or {})
    return "!#".join(f'"{values.get(number, "")}"' for number in range(1, column_count + 1))


def build_archive(members, compression=zipfile.ZIP_DEFLATED):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", compression) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return buffer.getvalue()
