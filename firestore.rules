rules_version = '2';

// Whatever is not allowed here is the server's alone. The limits repeat those in domain/, and
// tests/rules holds the two together.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Who is asking

    function me() {
      return request.auth.uid;
    }

    // One look-up answers for every peer and group, however many a query names.
    function access() {
      return get(/databases/$(database)/documents/access/$(me())).data;
    }

    // A token outlives its account, so the access document has the last word.
    function isActive() {
      return request.auth != null && access().active == true;
    }

    function isSelf(userId) {
      return isActive() && userId == me();
    }

    function isSelfOrPeer(userId) {
      return isActive() && (userId == me() || userId in access().peerIds);
    }

    function isInGroup(groupId) {
      return isActive() && groupId in access().groupIds;
    }

    // The same test as canSee in domain/access.ts.
    function canSee(commitment) {
      return isActive() && (
        commitment.ownerId == me()
        || (commitment.visibility == 'peers' && commitment.ownerId in access().peerIds)
        || (commitment.visibility == 'group' && commitment.groupId in access().groupIds)
      );
    }

    // ---- Fields

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isUuid(id) {
      return id.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    // What JavaScript trims. The trim() of this language takes other characters.
    function spaces() {
      return '\\t-\\r \\x{a0}\\x{1680}\\x{2000}-\\x{200a}\\x{2028}\\x{2029}\\x{202f}\\x{205f}\\x{3000}\\x{feff}';
    }

    // A pattern counts code points, where size() would count an emoji as two.
    function isOptionalText(text, limit) {
      return text is string
        && text.matches('(?s).{0,' + string(limit) + '}')
        && !text.matches('(?s)[' + spaces() + '].*|.*[' + spaces() + ']');
    }

    function isRequiredText(text, limit) {
      return isOptionalText(text, limit)
        && !text.matches('[' + spaces() + '\\x{200b}-\\x{200f}\\x{2060}]*');
    }

    // ---- Time, in epoch milliseconds

    function now() {
      return request.time.toMillis();
    }

    function minutes(count) {
      return count * 60 * 1000;
    }

    // Any time in the past, since the device may have been offline. Its clock may run a little fast.
    function hasHappened(instant) {
      return instant is int && instant >= 0 && instant <= now() + minutes(5);
    }

    // ---- A member's own records

    function hasTombstone(id) {
      return exists(/databases/$(database)/documents/accounts/$(me())/tombstones/$(id));
    }

    // Readable without an account, because this is how a device learns that it has none.
    match /access/{userId} {
      allow get: if request.auth != null && userId == me();
    }

    match /accounts/{userId} {
      allow get: if isSelf(userId);

      match /inbox/{noticeId} {
        allow read: if isSelf(userId);
      }

      match /ledger/{year} {
        allow read: if isSelf(userId);
      }

      match /recurring/{ruleId} {
        allow read: if isSelf(userId);
      }

      match /tombstones/{id} {
        allow get: if isSelf(userId);
        allow create: if isSelf(userId) && isUuid(id) && request.resource.data == {'id': id};
      }
    }

    match /settings/{userId} {
      function isCelebration(shown) {
        return hasExactly(shown, ['milestone', 'date'])
          && shown.milestone is int && shown.milestone > 0
          && shown.date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
      }

      function arePreferences(settings) {
        return settings.haptics is bool
          && settings.nudgesOn is bool
          && hasHappened(settings.activitySeenAt)
          && (settings.celebrated == null || isCelebration(settings.celebrated));
      }

      allow get: if isSelf(userId);
      allow update: if isSelf(userId)
        && changedFields().hasOnly(['haptics', 'nudgesOn', 'activitySeenAt', 'celebrated'])
        && arePreferences(request.resource.data);
    }

    match /streakDays/{dayId} {
      allow read: if isSelf(resource.data.userId);
    }

    // The records of a member's uploads. Only the media function serves their bytes.
    match /photos/{key} {
      allow read: if isSelf(resource.data.ownerId);
    }

    match /focusSessions/{sessionId} {
      function isPlanned(session) {
        return session.id == sessionId
          && (session.commitmentId == null || session.commitmentId.matches('[A-Za-z0-9][\\w-]{0,199}'))
          && session.plannedMinutes is int && session.plannedMinutes >= 5 && session.plannedMinutes <= 180
          && hasHappened(session.startedAt);
      }

      function isRunning(session) {
        return session.state == 'running' && session.endedAt == null;
      }

      function hasEnded(session) {
        return hasHappened(session.endedAt) && (
          (session.state == 'finished' && session.endedAt == session.startedAt + minutes(session.plannedMinutes))
          || (session.state in ['interrupted', 'abandoned'] && session.endedAt >= session.startedAt)
        );
      }

      allow get: if isActive() && resource == null;
      allow read: if isSelf(resource.data.ownerId);
      allow create: if isSelf(request.resource.data.ownerId)
        && isUuid(sessionId)
        && hasExactly(request.resource.data,
          ['id', 'ownerId', 'commitmentId', 'plannedMinutes', 'startedAt', 'endedAt', 'state'])
        && isPlanned(request.resource.data)
        && (isRunning(request.resource.data) || hasEnded(request.resource.data));
      allow update: if isSelf(resource.data.ownerId)
        && changedFields().hasOnly(['state', 'endedAt'])
        && isRunning(resource.data)
        && hasEnded(request.resource.data);
    }

    // ---- People

    match /profiles/{userId} {
      allow get: if isActive();
      allow list: if isSelfOrPeer(resource.data.id);
      allow update: if isSelf(userId)
        && changedFields().hasOnly(['displayName'])
        && isRequiredText(request.resource.data.displayName, 40);
    }

    match /streaks/{userId} {
      allow get: if isSelfOrPeer(userId);
    }

    match /peerLinks/{linkId} {
      allow read: if isActive() && me() in resource.data.memberIds;
    }

    // ---- Commitments

    match /commitments/{commitmentId} {
      function hasSoundTerms(commitment) {
        return isRequiredText(commitment.title, 80)
          && isOptionalText(commitment.note, 500)
          && commitment.visibility in ['peers', 'private']
          && commitment.requiresProof is bool;
      }

      function hasSoundDeadline(commitment, chosenAt) {
        return commitment.deadline is int
          && commitment.deadline - chosenAt > minutes(10)
          && commitment.deadline - chosenAt <= minutes(365 * 24 * 60)
          && commitment.warnAt == commitment.deadline - minutes(3 * 60);
      }

      // The same document as openCommitment in domain/commitment.ts makes.
      function isNewlyOpened(commitment) {
        return commitment == {
          'id': commitmentId,
          'ownerId': me(),
          'createdAt': commitment.createdAt,
          'title': commitment.title,
          'note': commitment.note,
          'deadline': commitment.deadline,
          'visibility': commitment.visibility,
          'requiresProof': commitment.requiresProof,
          'state': 'open',
          'resolvedAt': null,
          'warnAt': commitment.warnAt,
          'groupId': null,
          'recurringId': null,
          'dayEndsAt': null,
          'focusMinutes': null,
          'completion': null,
          'reactions': {},
          'commentCount': 0,
          'nudgerIds': []
        };
      }

      // Whoever took the id of another's deleted commitment could read what is left of its thread.
      function wasDeleted() {
        return hasTombstone(commitmentId)
          || exists(/databases/$(database)/documents/threadSweeps/$(commitmentId));
      }

      // The deadline closes it, whether or not the minute job has run yet.
      function isChangeable(commitment) {
        return commitment.state == 'open' && now() < commitment.deadline && commitment.recurringId == null;
      }

      function editableFields(commitment) {
        return now() - commitment.createdAt <= minutes(60)
          ? ['title', 'note', 'deadline', 'warnAt', 'visibility', 'requiresProof']
          : ['note'];
      }

      function stored() {
        return get(/databases/$(database)/documents/commitments/$(commitmentId)).data;
      }

      function canSeeThread() {
        return canSee(stored());
      }

      // A device looks before it creates, so that sending twice is the same as sending once.
      allow get: if isActive() && resource == null;
      allow read: if canSee(resource.data);
      allow create: if isActive()
        && isUuid(commitmentId)
        && isNewlyOpened(request.resource.data)
        && hasSoundTerms(request.resource.data)
        && hasHappened(request.resource.data.createdAt)
        && hasSoundDeadline(request.resource.data, request.resource.data.createdAt)
        && !wasDeleted();
      // A change to Private stands however late it arrives.
      allow update: if isSelf(resource.data.ownerId)
        && resource.data.recurringId == null
        && changedFields().hasOnly(['visibility'])
        && request.resource.data.visibility == 'private';
      allow update: if isSelf(resource.data.ownerId)
        && isChangeable(resource.data)
        && changedFields().hasOnly(editableFields(resource.data))
        && hasSoundTerms(request.resource.data)
        && (!changedFields().hasAny(['deadline', 'warnAt']) || hasSoundDeadline(request.resource.data, now()));

      match /completions/{completionId} {
        allow read: if canSeeThread();
      }

      // Authors can take a reaction or a comment back even after they lose sight of the commitment.
      match /reactions/{userId} {
        function isAddressed(reaction) {
          return hasExactly(reaction, ['id', 'userId', 'emoji', 'commitmentId', 'ownerId', 'sentAt'])
            && reaction.commitmentId == commitmentId
            && reaction.ownerId == stored().ownerId
            && reaction.sentAt is int;
        }

        function isReaction(reaction) {
          return (hasExactly(reaction, ['id', 'userId', 'emoji']) || isAddressed(reaction))
            && reaction.id == userId
            && reaction.userId == userId
            && reaction.emoji in ['🔥', '👏', '💪', '😬', '❤️'];
        }

        allow get, delete: if isSelf(userId);
        allow read: if canSeeThread();
        allow create, update: if isSelf(userId) && isReaction(request.resource.data) && canSeeThread();
      }

      match /comments/{commentId} {
        function isComment(comment) {
          return hasExactly(comment, ['id', 'commitmentId', 'userId', 'body', 'createdAt'])
            && comment.id == commentId
            && comment.commitmentId == commitmentId
            && isRequiredText(comment.body, 500)
            && hasHappened(comment.createdAt);
        }

        allow get, delete: if isActive() && (resource == null || resource.data.userId == me());
        allow read: if canSeeThread();
        allow create: if isSelf(request.resource.data.userId)
          && isUuid(commentId)
          && isComment(request.resource.data)
          && !hasTombstone(commentId)
          && canSeeThread();
      }
    }

    // One query finds the new reactions to all of a member's commitments.
    match /{thread=**}/reactions/{userId} {
      allow list: if isSelf(resource.data.ownerId);
    }

    // ---- Groups

    match /groups/{groupId} {
      // An invited person holds a seat, and sees this document and nothing beneath it.
      allow read: if isActive() && me() in resource.data.seatIds;

      match /members/{userId} {
        allow read: if isInGroup(groupId);
      }

      match /standings/{userId} {
        allow read: if isInGroup(groupId);
      }

      match /recurring/{ruleId} {
        allow read: if isInGroup(groupId);
      }
    }

    // One query finds a member's routines and the recurring commitments of all their groups.
    match /{holder=**}/recurring/{ruleId} {
      allow list: if isSelf(resource.data.holderId) || isInGroup(resource.data.holderId);
    }
  }
}
