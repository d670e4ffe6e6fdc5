"""Fine-tunes the PP-OCRv4 text recognizer and exports it to ONNX."""
