"""Mapping of an immobilier.notaires.fr search summary and detail to a raw listing."""

from dataclasses import replace
from typing import Any

from pydantic import AliasChoices, AliasPath, Field

from rendita.enums import ConstructionPeriod, PropertyType, RentalMode, SaleRestriction
from rendita.ingestion.inventory import SkippedRowError, SkipReason
from rendita.ingestion.listing_records import RawListing
from rendita.ingestion.sources.categories import (
    PropertyTypeTable,
    get_floor_area,
    resolve_property_type,
)
from rendita.ingestion.sources.payloads import Payload, validate_row

_PROPERTY_TYPES: PropertyTypeTable = {
    "APP": PropertyType.APARTMENT,
    "MAI": PropertyType.HOUSE,
    "IMM": PropertyType.BUILDING,
    "LAC": PropertyType.COMMERCIAL,
    "TER": SkipReason.BARE_LAND,
    "GAR": SkipReason.PARKING,
}
_CONSTRUCTION_PERIODS = {
    **dict.fromkeys("ABC", ConstructionPeriod.PRE_1949),
    "D": ConstructionPeriod.FROM_1949_TO_1974,
    **dict.fromkeys("EFG", ConstructionPeriod.FROM_1975_TO_2000),
    **dict.fromkeys("HIJ", ConstructionPeriod.POST_2000),
}
_AUCTION_TRANSACTIONS = ("VNI", "VAE")
_NEEDS_RENOVATION = {"RENOVER": True, "BON": False, "NEUF": False}
_IS_TENANTED = {"LOUE": True, "OCCUPE": True, "LIBRE": False}
_RENTAL_MODES = {"OUI": RentalMode.FURNISHED, "NON": RentalMode.UNFURNISHED}
_PROPERTY_KEYS = ("maison", "appartement", "terrain", "immeuble", "local", "localActivites")


class _SaleState(Payload):
    statut: str = "LIGNE"
    bien_vendu: str | None = None
    bien_retire: str | None = None

    @property
    def is_gone(self) -> bool:
        return self.statut != "LIGNE" or "OUI" in (self.bien_vendu, self.bien_retire)


class _Summary(_SaleState):
    annonce_id: int
    date_maj: str | None = None
    type_transaction: str
    type_bien: str
    prix_total: float | None = None
    prix_affiche: float | None = None
    surface: float | None = None
    nb_pieces: int | None = None
    nb_chambres: int | None = None
    insee_commune: str | None = None
    code_postal: str | None = None
    commune_nom: str | None = None
    viager: str | None = None
    description_fr: str | None = None
    url_detail_annonce_fr: str | None = None
    url_photo_principale: str | None = None


class _Medium(Payload):
    type: str = ""
    url_highest_resolution: str = ""


class _Description(Payload):
    langue: str | None = None
    desc_courte: str | None = None
    desc_longue: str | None = None


class _Sale(_SaleState):
    multimedias: list[_Medium] = Field(default_factory=list)
    descriptions: list[_Description] = Field(default_factory=list)
    viager: str | None = Field(None, validation_alias=AliasPath("viager", "viager"))


class _Position(Payload):
    coordonnee_x: float | None = None
    coordonnee_y: float | None = None


class _Property(Payload):
    coordonnees_exactes_w84: _Position | None = None
    affichage_public: str | None = None
    epoque_construction: str | None = None
    consommation_classe: str | None = None
    emission_ges_classe: str | None = None
    etat: str | None = None
    meuble: str | None = None
    situation_locative: str | None = None
    taxe_fonciere: float | None = None


class _Detail(Payload):
    status: str = "LIGNE"
    sale: _Sale = Field(validation_alias=AliasChoices("vente", "vni", "vae"))
    property: _Property = Field(
        default_factory=_Property,
        validation_alias=AliasChoices(*(AliasPath("bien", key) for key in _PROPERTY_KEYS)),
    )
    annual_charges: float | None = Field(
        None, validation_alias=AliasPath("bien", "copropriete", "montantChargesAnnuelles")
    )


def parse_summary(document: Any) -> RawListing:
    """Map one element of `annonceResumeDto`, or raise SkippedRowError."""
    summary = validate_row(_Summary, document)
    if summary.type_transaction == "LOCATION":
        raise SkippedRowError(SkipReason.RENTAL, f"advertisement {summary.annonce_id}")
    description = summary.description_fr or ""
    property_type = resolve_property_type(_PROPERTY_TYPES, summary.type_bien, description)
    # prixTotal includes the negotiation fee, as the prices of the other sources do.
    price = summary.prix_total or summary.prix_affiche
    if not price:
        raise SkippedRowError(SkipReason.HIDDEN_PRICE, f"advertisement {summary.annonce_id}")
    return RawListing(
        external_id=str(summary.annonce_id),
        url=summary.url_detail_annonce_fr,
        type=property_type,
        price=price,
        surface_m2=get_floor_area(_PROPERTY_TYPES, summary.type_bien, summary.surface),
        rooms=summary.nb_pieces,
        bedrooms=summary.nb_chambres,
        city_code=summary.insee_commune,
        postcode=summary.code_postal,
        city_name=summary.commune_nom,
        sale_restriction=_get_restriction(summary),
        photos=[summary.url_photo_principale or ""],
        description=description,
        is_gone=summary.is_gone,
        source_version=f"{summary.date_maj} {price}" if summary.date_maj else None,
    )


def merge_detail(listing: RawListing, document: Any) -> RawListing:
    """Return `listing` completed by the detail response, or raise SkippedRowError."""
    detail = validate_row(_Detail, document)
    sale, attributes = detail.sale, detail.property
    french = next((text for text in sale.descriptions if text.langue == "fr"), _Description())
    photos = [
        medium.url_highest_resolution
        for medium in sale.multimedias
        if medium.type.startswith("image")
    ]
    # An address withheld from the public stays private; it can also be that of the notary.
    position = None if attributes.affichage_public == "NON" else attributes.coordonnees_exactes_w84
    return replace(
        listing,
        lat=position.coordonnee_y if position else None,
        lon=position.coordonnee_x if position else None,
        construction_period=_CONSTRUCTION_PERIODS.get(attributes.epoque_construction or ""),
        energy_class=attributes.consommation_classe,
        ghg_class=attributes.emission_ges_classe,
        monthly_charges=detail.annual_charges / 12 if detail.annual_charges else None,
        property_tax=attributes.taxe_fonciere or None,
        needs_renovation=_NEEDS_RENOVATION.get(attributes.etat or ""),
        is_tenanted=_IS_TENANTED.get(attributes.situation_locative or ""),
        rental_mode=_RENTAL_MODES.get(attributes.meuble or ""),
        sale_restriction=(
            SaleRestriction.LIFE_ANNUITY if sale.viager == "OUI" else listing.sale_restriction
        ),
        photos=photos or listing.photos,
        title=french.desc_courte or "",
        description=french.desc_longue or listing.description,
        is_gone=detail.status != "LIGNE" or sale.is_gone,
    )


def _get_restriction(summary: _Summary) -> SaleRestriction | None:
    if summary.type_transaction in _AUCTION_TRANSACTIONS:
        return SaleRestriction.AUCTION
    return SaleRestriction.LIFE_ANNUITY if summary.viager == "OUI" else None
