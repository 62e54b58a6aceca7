posture: besideChair
view: { turn: 42, tilt: 6 }
# Both steps are written out, as a mirrored one would take the hand off the chair.
loop: { seconds: 1.2 }
start: { keep: { hips.y: [legs, reach, 0.825] } }
end:
  hips: { x: -0.025 }
  leftLeg: marchLow
  leftArm: { upper: [0.14, -1, -0.22], forearm: [0.08, -1, 0.02] }
  keep: { hips.y: [legs, reach, 0.828] }
then:
  - end:
      hips: { x: 0.022 }
      rightLeg: marchLow
      leftArm: { upper: [0.13, -1, 0.16], forearm: [0.03, -1, 0.55] }
      keep: { hips.y: [legs, reach, 0.828] }
mistake:
  region: [neck, nape]
  view: { turn: 58 }
  pose: { upperBack: { bend: 20 }, neck: { bend: 32 }, head: { bend: 16 } }
