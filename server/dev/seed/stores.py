from aislemark.models import JsonObject
from aislemark.stores.models import Store
from dev.seed.context import SeedContext, read_seed_file


def add_store(context: SeedContext, description: JsonObject) -> Store:
    return context.add_record(
        Store,
        description["code"],
        code=description["code"],
        name=description["name"],
        address_text=description["addressText"],
        lat=description["lat"],
        lng=description["lng"],
        radius_m=description["radiusM"],
        region=description["region"],
        time_zone=description.get("timeZone"),
        active=description.get("active", True),
    )


def seed_stores(context: SeedContext) -> None:
    context.stores = [add_store(context, store) for store in read_seed_file("stores")]
