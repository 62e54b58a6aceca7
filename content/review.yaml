# No physiotherapist has reviewed this content. `npm run admin -- review` records a review here.
review: null
