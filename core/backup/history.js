/** (reviews) → Map of cardId → its reviews, oldest first. */
export const reviewsByCard = reviews => {
  const byCard = new Map();
  for (const review of reviews) {
    if (byCard.has(review.cardId)) {
      byCard.get(review.cardId).push(review);
    } else {
      byCard.set(review.cardId, [review]);
    }
  }
  byCard.forEach(own =>
    own.sort((a, b) =>
      a.reviewedAt < b.reviewedAt ? -1 : Number(a.reviewedAt > b.reviewedAt),
    ),
  );
  return byCard;
};
