posture: besideChair
view: { turn: 50, tilt: 6 }
# Both steps are written out, as a mirrored one would take the hand off the chair.
loop: { seconds: 1.1333, times: 2 }
thumbnail: 1
start: { keep: { hips.y: [legs, reach, 0.825] } }
end:
  hips: { x: 0.022 }
  rightLeg: marchLow
  leftArm: strollForward
  keep: { hips.y: [legs, reach, 0.828] }
then:
  - end:
      hips: { x: -0.022 }
      leftLeg: marchLow
      leftArm: strollBack
      keep: { hips.y: [legs, reach, 0.828] }
mistake:
  region: [neck, nape]
  view: { turn: 60 }
  seconds: 0.7
  pose: { upperBack: { bend: 22 }, neck: { bend: 32 }, head: { bend: 14 } }
  then:
    - { seconds: 0.55, pose: { hips: { x: 0 }, legs: standing, leftArm: hanging } }
    - { seconds: 0.55, pose: { hips: { x: -0.022 }, legs: standing, leftLeg: marchLow, leftArm: strollBack } }
    - { seconds: 0.55, pose: { hips: { x: 0 }, legs: standing, leftArm: hanging } }
    - { seconds: 0.55, pose: {} }
  arrows: [{ at: nose, push: down, offset: [0, -0.2, 0.08] }]
