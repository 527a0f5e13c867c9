from fastapi import APIRouter

router = APIRouter(tags=["depot admin"])
