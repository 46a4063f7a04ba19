# docs/publishing.md explains each field. The video is drawn from the pose library's figures, with
# a synthetic voice.
title: Two-Minute Reset
teacher: Plumbline Studio
level: beginner
premium: no
description: A short video class to follow between tasks. Stand tall, reach up and wake your legs.
video: video.mp4

steps:
  - pose: Mountain
    at: 0:12
    hold: 15 s
    note: Let your breath slow down.

  - pose: Upward Salute
    at: 0:41
    hold: 20 s

  - pose: Chair
    at: 1:16
    hold: 20 s

  - pose: Mountain
    at: 1:48
    hold: 15 s
    note: Notice how you feel.
