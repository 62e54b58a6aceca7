posture: onBack
view: { turn: -25, tilt: 55, frame: upper }
start:
  arms: { upper: [0.25, -0.08, 1], forearm: [0.3, -0.03, 1], palm: up, curl: 0.12 }
end:
  arms: { upper: [1, -0.09, 0.04], forearm: [1, -0.03, 0] }
arrows: [{ follow: leftHand }, { follow: rightHand }]
mistake:
  region: [ribs, lowBack]
  view: { turn: -85, tilt: 12, frame: trunk }
  guides: [spine]
  pose: { hips: { bend: -64 }, upperBack: { bend: -10 } }
  arrows: [{ at: ribs, push: up }]
