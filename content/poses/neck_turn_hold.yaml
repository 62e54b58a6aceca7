posture: sitting
view: { turn: 0, tilt: 8, frame: head }
end: { neck: { twist: 36 }, head: { twist: 30 } }
arrows: [{ follow: nose, offset: [0, 0.25, 0] }]
mistake:
  region: shoulders
  pose: { lowBack: { twist: 12 }, upperBack: { twist: 30 }, neck: { twist: 18 }, head: { twist: 15 } }
  arrows: [{ follow: rightShoulder }]
