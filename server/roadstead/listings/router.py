from fastapi import APIRouter

from roadstead.listings import availability_routes, owner_routes

router = APIRouter()
router.include_router(owner_routes.router)
router.include_router(availability_routes.router)
