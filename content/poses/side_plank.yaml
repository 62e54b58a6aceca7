posture: onForearm
start:
  lowBack: { side: -20 }
  upperBack: { side: -4 }
  neck: { side: -4 }
  leftLeg: { at: [-0.03, 0.058, 0.826], knee: out, toes: [1, 0, 0.25], sole: forward }
  rightLeg: { at: [-0.17, 0.062, 0.705], knee: [-1, 0.3, 0], toes: [-1, 0, 0.25], sole: forward }
  keep: { hips.z: [leftShoulder, z, -0.362] }
end: { hips: { y: 0.335 }, lowBack: { side: 0 }, upperBack: { side: 0 }, neck: { side: 0 } }
glow: leftWaist
arrows: [{ follow: hips }]
mistake:
  region: [leftHip, leftWaist]
  arrows: [{ at: rightHip, push: down, offset: [0, 0.2, 0.16] }]
  pose: { hips: { y: 0.205 }, lowBack: { side: -20 }, upperBack: { side: -4 }, neck: { side: 12 } }
  via: [{ hips: { y: 0.3 }, lowBack: { side: -4 } }]
