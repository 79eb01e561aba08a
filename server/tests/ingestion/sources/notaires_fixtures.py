"""Invented immobilier.notaires.fr responses, and a server that pages like the platform."""

import math

import httpx

from tests.ingestion.sources.mock_server import MockServer


def build_summary(annonce_id=1, **overrides):
    return {
        "id": 9_000 + annonce_id,
        "annonceId": annonce_id,
        "dateMaj": "2026-11-02T08:00:00Z",
        "statut": "LIGNE",
        "typeTransaction": "VENTE",
        "typeBien": "APP",
        "prixAffiche": 140_000,
        "prixTotal": 147_000,
        "surface": 61.2,
        "nbPieces": 3,
        "nbChambres": 2,
        "inseeCommune": "2B033",
        "codePostal": "20200",
        "communeNom": "Bastia",
        "viager": "NON",
        "descriptionFr": "Appartement de trois pièces...",
        "urlDetailAnnonceFr": f"https://notaires.test/annonce/{annonce_id}",
        "urlPhotoPrincipale": "https://photos.test/small.jpg",
        "telephone": "0199001234",
        **overrides,
    }


def build_detail(sale=None, apartment=None):
    return {
        "status": "LIGNE",
        "vente": {
            "statut": "LIGNE",
            "multimedias": [
                {"type": "image/jpeg", "urlHighestResolution": "https://photos.test/large.jpg"},
                {"type": "application/pdf", "urlHighestResolution": "https://photos.test/plan.pdf"},
            ],
            "descriptions": [
                {"langue": "en", "descLongue": ""},
                {"langue": "fr", "descLongue": "Appartement de trois pièces, sous compromis."},
            ],
            "viager": {"viager": "NON", "viagerOccupation": "OUI", "viagerNbTetes": 1},
            **(sale or {}),
        },
        "bien": {
            "appartement": {
                "coordonneesExactesW84": {"coordonneeX": 9.45, "coordonneeY": 42.7},
                "epoqueConstruction": "B",
                "consommationClasse": "E",
                "emissionGesClasse": "Z",
                "etat": "RENOVER",
                "situationLocative": "LOUE",
                "taxeFonciere": 760,
                **(apartment or {}),
            },
            "copropriete": {"montantChargesAnnuelles": 540},
        },
        "contact": {"coordonneesW84": {"coordonneeX": 9.15, "coordonneeY": 42.3}},
    }


def create_notaires_server(summaries, detail_statuses=None, total=None):
    def respond(request):
        last_segment = request.url.path.rpartition("/")[2]
        if last_segment.isdigit():
            status = (detail_statuses or {}).get(int(last_segment), 200)
            return httpx.Response(status, json=build_detail())
        page, size = int(request.url.params["page"]), int(request.url.params["parPage"])
        total_count = total or len(summaries)
        page_count = math.ceil(total_count / size)
        body = {
            "nbPages": page_count,
            "nbTotalAnnonces": total_count,
            "annonceResumeDto": summaries[(page - 1) * size : page * size],
        }
        return httpx.Response(200 if page <= page_count else 400, json=body)

    return MockServer(respond, httpx.Response(200, text="User-agent: *\nCrawl-delay: 10"))
