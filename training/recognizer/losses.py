"""The training losses. Each is summed over a batch."""

import torch
from torch import Tensor
from torch.nn import functional

from recognizer.batches import Batch
from recognizer.initialization import InitialModel

DISTILLATION_TEMPERATURE = 2.0


def compute_ctc_loss(logits: Tensor, labels: list[list[int]]) -> Tensor:
    line_count, frame_count, _ = logits.shape
    return functional.ctc_loss(
        logits.log_softmax(dim=2).transpose(0, 1),
        torch.tensor([index for label in labels for index in label], dtype=torch.long),
        input_lengths=torch.full((line_count,), frame_count),
        target_lengths=torch.tensor([len(label) for label in labels]),
        reduction="sum",
        zero_infinity=True,
    )


def compute_distillation_loss(logits: Tensor, batch: Batch, teacher: InitialModel) -> Tensor:
    """KL divergence from the teacher on the frames where it reads a character of the label.

    The teacher was trained on real photos; this keeps what synthetic lines cannot teach.
    """
    classes = teacher.distinct_classes
    with torch.no_grad():
        classifier = teacher.network.classifier
        teacher_logits = functional.linear(
            batch.teacher_embeddings, classifier.weight[classes], classifier.bias[classes]
        )
        predictions = classes[teacher_logits.argmax(dim=2)].tolist()
    is_correct = torch.tensor(
        [
            [index in label for index in frames]
            for frames, label in zip(predictions, batch.labels, strict=True)
        ]
    )
    return DISTILLATION_TEMPERATURE**2 * functional.kl_div(
        (logits[is_correct].index_select(1, classes) / DISTILLATION_TEMPERATURE).log_softmax(dim=1),
        (teacher_logits[is_correct] / DISTILLATION_TEMPERATURE).log_softmax(dim=1),
        reduction="sum",
        log_target=True,
    )
