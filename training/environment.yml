name: kikicho-training
channels:
  - conda-forge
dependencies:
  - python=3.11
  - pytorch-cpu=2.13
  - onnx=1.22
  - onnxruntime=1.26
  - numpy=2.4
  - opencv=5.0
  - pillow=12.3
  - fonttools=4.67
  - ruff=0.16
  - mypy=2.3
