rules_version = '2';

// Whatever is not listed here is the server's alone. Moderators write through callables.
service cloud.firestore {
  match /databases/{database}/documents {
    function pathOf(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A token outlives a deletion, a suspension or a demotion, so the user's document has the last word.
    function profile() {
      let path = pathOf('users', request.auth.uid);
      return exists(path) ? get(path).data : {};
    }

    function mayWriteAs(uid) {
      return isUser(uid)
        && profile().get('deletedAt', null) == null
        && profile().get('suspendedAt', null) == null;
    }

    function isModerator() {
      return request.auth != null
        && request.auth.token.get('role', null) == 'moderator'
        && profile().get('role', null) == 'moderator'
        && profile().get('suspendedAt', null) == null;
    }

    function isOwnMissingDocument(id) {
      return request.auth != null && resource == null && id.matches(request.auth.uid + '_.*');
    }

    function isRating(value) {
      return value is int && value >= 1 && value <= 5;
    }

    function isActiveNeighborhood(id) {
      return id is string && get(pathOf('neighborhoods', id)).data.active == true;
    }

    function isVotingOpen(year) {
      let season = get(pathOf('seasons', string(year))).data;
      return season.votingOpensAt <= request.time && request.time < season.liveStartsAt;
    }

    match /{collection}/{id} {
      allow read: if collection in [
        'atlas', 'boards', 'listings', 'neighborhoods', 'recaps', 'scores', 'seasons'
      ];
    }

    match /users/{uid} {
      function isText(value, longest) {
        return value is string && value.size() <= longest;
      }

      function isValidProfile(user, before) {
        let changed = user.diff(before).affectedKeys();
        return changed.hasOnly([
            'isAdultConfirmed', 'displayName', 'createdAt', 'termsAcceptedAt', 'alertsOn', 'pushToken'
          ])
          && !('deletedAt' in before)
          && user.isAdultConfirmed == true
          && user.createdAt == before.get('createdAt', request.time)
          && (!('termsAcceptedAt' in changed) || user.termsAcceptedAt == request.time)
          && user.get('alertsOn', false) is bool
          && isText(user.get('displayName', ''), 60)
          && isText(user.get('pushToken', ''), 1000);
      }

      allow get: if isUser(uid);
      allow create: if isUser(uid) && isValidProfile(request.resource.data, {});
      allow update: if isValidProfile(request.resource.data, resource.data)
        && (mayWriteAs(uid) || isUser(uid) && onlyStopsAlerts(request.resource.data, resource.data));

      // The one thing that a suspended user may still do.
      function onlyStopsAlerts(user, before) {
        return user.diff(before).affectedKeys().hasOnly(['alertsOn', 'pushToken'])
          && !('pushToken' in user);
      }
    }

    match /savedNeighborhoods/{id} {
      function isValidSave(save) {
        return save.keys().hasOnly(['userId', 'neighborhoodId', 'notifyLow'])
          && id == save.userId + '_' + save.neighborhoodId
          && save.notifyLow is bool
          && isActiveNeighborhood(save.neighborhoodId);
      }

      allow read, delete: if isUser(resource.data.userId);
      allow delete: if isOwnMissingDocument(id);
      allow create, update: if mayWriteAs(request.resource.data.userId)
        && isValidSave(request.resource.data);
    }

    match /votes/{id} {
      function areTags(tags) {
        return tags is list
          && tags.hasOnly(['tealPumpkins', 'sidewalks', 'wellLit', 'notTooScary', 'easyParking'])
          && tags.size() == tags.toSet().size();
      }

      function isValidVote(vote) {
        return vote.keys().hasOnly([
            'userId', 'neighborhoodId', 'season',
            'participation', 'decorations', 'familyFriendly', 'tags', 'updatedAt'
          ])
          && vote.season is int
          && id == vote.userId + '_' + vote.neighborhoodId + '_' + string(vote.season)
          && isRating(vote.participation)
          && isRating(vote.decorations)
          && isRating(vote.familyFriendly)
          && areTags(vote.get('tags', []))
          && vote.updatedAt == request.time
          && isVotingOpen(vote.season)
          && isActiveNeighborhood(vote.neighborhoodId);
      }

      allow get: if isOwnMissingDocument(id);
      allow read: if isUser(resource.data.userId);
      allow create, update: if mayWriteAs(request.resource.data.userId)
        && isValidVote(request.resource.data);
    }

    match /reports/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /ledgers/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /suggestions/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /events/{id} {
      allow read: if resource.data.verified == true || isUser(resource.data.submittedBy);
      allow read: if isModerator();
    }

    match /sponsors/{id} {
      allow read: if resource.data.active == true;
      allow read: if isModerator();
    }
  }
}
