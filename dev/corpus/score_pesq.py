"""Prints the wide-band PESQ of argv[2] against argv[1]. Both hold 16 kHz float32 samples."""

import sys

import numpy
from pesq import pesq

reference, degraded = (numpy.fromfile(path, "<f4") for path in sys.argv[1:3])
print(pesq(16000, reference, degraded, "wb"))
