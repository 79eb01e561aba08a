"""Invented Bien'ici advertisements, and a search that pages and filters like the platform's."""

import json
import math

import httpx

from tests.ingestion.sources.mock_server import MockServer

RESULT_CAP = 2_500


def build_ad(**overrides):
    return {
        "id": "agence-1",
        "adType": "buy",
        "transactionType": "buy",
        "propertyType": "flat",
        "price": 210_000,
        "surfaceArea": 54.5,
        "roomsQuantity": 3,
        "bedroomsQuantity": 2,
        "city": "Ajaccio",
        "postalCode": "20000",
        "district": {"insee_code": "2A004"},
        "blurInfo": {"type": "disk", "radius": 50, "position": {"lat": 41.93, "lon": 8.74}},
        "addressKnown": True,
        "yearOfConstruction": 1968,
        "energyClassification": "D",
        "greenhouseGazClassification": "B",
        "annualCondominiumFees": 1_080,
        "workToDo": False,
        "status": {"onTheMarket": True},
        "photos": [{"url": "https://photos.test/1.jpg", "url_photo": "https://agency.test/1.jpg"}],
        "title": "T3 lumineux",
        "description": "Proche du marché.<br>Taxe foncière : 870 €",
        **overrides,
    }


def create_search_server(south_ads, north_ads):
    ads_by_zone = {"-76932": south_ads, "-76931": north_ads}

    def search(request):
        filters = json.loads(request.url.params["filters"])
        if filters["from"] + filters["size"] > RESULT_CAP:
            return httpx.Response(200, json={"success": False, "errors": ["from is too large"]})
        matches = [
            ad
            for ad in ads_by_zone[filters["zoneIdsByTypes"]["zoneIds"][0]]
            if filters.get("minPrice", 0) <= ad["price"] <= filters.get("maxPrice", math.inf)
        ]
        page = matches[filters["from"] : filters["from"] + filters["size"]]
        return build_page(page, total=len(matches), offset=filters["from"])

    return MockServer(search)


def build_page(ads, total, offset=0):
    return httpx.Response(200, json={"total": total, "from": offset, "realEstateAds": ads})
