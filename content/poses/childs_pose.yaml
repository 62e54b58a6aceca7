posture: rockingBack
guides: [spine]
start:
  legs: { knee: [0.12, -1, 1] }
  keep: { hips.bend: [shoulders, y, 0.545] }
via:
  - hips: { z: -0.2 }
    arms: { move: [0, 0, 0.045], elbow: [0.45, -0.25, -1] }
    keep: { hips.bend: [shoulders, y, 0.486] }
end:
  hips: { z: -0.355, y: 0.27, bend: 76 }
  lowBack: { bend: 26 }
  upperBack: { bend: 8 }
  neck: { bend: -4 }
  shoulders: { up: 0.035 }
  arms: { move: [0.01, 0, 0.125], elbow: [0.6, -0.5, -1] }
  keep: { hips.bend: [shoulders, y, 0.24] }
arrows: [{ follow: buttocks }]
mistake:
  region: [hips, buttocks, lowBack]
  pose: { hips: { z: -0.368 }, keep: { hips.bend: [shoulders, y, 0.22] } }
  seconds: 1.4
  then:
    - { seconds: 0.3, pose: { hips: { z: -0.3 }, keep: { hips.bend: [shoulders, y, 0.3] } } }
    - { seconds: 0.3, pose: {} }
    - { seconds: 0.3, pose: { hips: { z: -0.3 }, keep: { hips.bend: [shoulders, y, 0.3] } } }
    - { seconds: 0.3, pose: {} }
    - { seconds: 0.3, pose: { hips: { z: -0.3 }, keep: { hips.bend: [shoulders, y, 0.3] } } }
    - { seconds: 0.3, pose: {} }
  arrows:
    - { at: buttocks, push: down, offset: [0, 0.24, -0.07] }
    - { at: buttocks, push: up, offset: [0, 0.24, 0.01] }
