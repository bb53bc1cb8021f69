/** The pages that the app shows and the server serves. A section is `[heading, text]`. */
export function policiesFor(contactEmail) {
  const contact = ['Contact', `Write to ${contactEmail} with any question or concern.`];
  return {
    privacy: {
      title: 'Privacy',
      sections: [
        [
          'The short version',
          "Porchglow is about neighborhoods. It never shows a house, a name or a family's route. You can browse without an account. We don't track you, and we don't sell your data.",
        ],
        [
          'Your location',
          "If you allow it, your location centers the map and filters the rankings on your phone. We never receive it, and it's never part of a report.",
        ],
        [
          'What an account holds',
          'Your email and password, your votes and reports with their times, the neighborhoods you save, the events you suggest, the reports you flag, when you accepted the terms, your alert setting and, if your phone receives alerts, the token that reaches it.',
        ],
        [
          'What others see',
          "Votes are shown only as totals. A report is public, with its answers, note and time, under a random alias that's different in each neighborhood. Moderators don't see who wrote it either. An event you suggest is published without your name.",
        ],
        [
          'What stays on your phone',
          'The latest scores, a copy of your own votes, reports and saves, anything waiting for signal, the order of your night and the reporters you block.',
        ],
        [
          'Who else is involved',
          "Google runs our sign-in, database and server (Firebase) and draws the map (Google Maps), so it sees your internet address and the part of the map you look at. A sponsor's logo loads from the site that hosts it, which sees your internet address too. We give sponsors nothing about you.",
        ],
        [
          'Children',
          'Porchglow is for adults. It keeps no profiles of children, so please leave them out of your notes.',
        ],
        ['How long we keep it', 'Until you delete your account, which you can do at any time.'],
        contact,
      ],
    },
    terms: {
      title: 'Terms',
      sections: [
        [
          'Who can use Porchglow',
          'You have to be 18 or older. Please keep to one account, and vote and report only on what you know.',
        ],
        [
          'What you post',
          "Never point out a house or a person. We don't tolerate abusive, hateful, sexual or false posts, or spam. Events have to be at public venues. By posting, you let us show your post in Porchglow.",
        ],
        [
          'Moderation',
          'You can flag a report or block its reporter. Moderators review flags, hide reports that break these terms and suspend the accounts behind them.',
        ],
        [
          'Use your own judgment',
          "Scores are neighbors' opinions, and may be wrong or out of date. They don't tell you that a place is safe. Porchglow comes as it is, with no guarantees. Please don't use it while driving.",
        ],
        [
          'Sponsors',
          'Sponsors and featured events are always labeled, and never affect a score or a ranking.',
        ],
        contact,
      ],
    },
    'delete-data': {
      title: 'Deleting your data',
      sections: [
        ['In the app', 'Open Account, choose Delete account and enter your password.'],
        [
          'Without the app',
          `Write to ${contactEmail} from the email you signed up with, and we'll do it for you.`,
        ],
        [
          'What is deleted',
          'Your sign-in, votes, reports, saved neighborhoods, flags, waiting suggestions and alert token. Scores are worked out again without you. This usually happens at once, and always within 24 hours.',
        ],
        [
          'What is left',
          "An event that we've already published stays, with nothing that ties it to you. Backups and server logs expire within 30 days.",
        ],
      ],
    },
  };
}
