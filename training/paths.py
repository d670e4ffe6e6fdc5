"""Locations of the recipe's inputs and outputs."""

from pathlib import Path

TRAINING_DIRECTORY = Path(__file__).resolve().parent
DATA_DIRECTORY = TRAINING_DIRECTORY / "data"
ASSET_DIRECTORY = TRAINING_DIRECTORY / "output" / "assets"

REPOSITORY_DIRECTORY = TRAINING_DIRECTORY.parent
BRANDS_PATH = REPOSITORY_DIRECTORY / "server" / "data" / "brands.csv"
MODEL_DIRECTORY = REPOSITORY_DIRECTORY / "server" / "models"

STOCK_DIRECTORY = REPOSITORY_DIRECTORY / "node_modules" / "@gutenye" / "ocr-models" / "assets"
STOCK_DETECTOR_PATH = STOCK_DIRECTORY / "ch_PP-OCRv4_det_infer.onnx"
STOCK_RECOGNIZER_PATH = STOCK_DIRECTORY / "ch_PP-OCRv4_rec_infer.onnx"
STOCK_CHARACTERS_PATH = STOCK_DIRECTORY / "ppocr_keys_v1.txt"

IPADIC_DIRECTORY = Path("/usr/share/mecab/dic/ipadic")
