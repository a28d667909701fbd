rules_version = '2';

// These rules guard every read. No device writes: the server applies a member's actions, and checks that
// what they change is that member's own.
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

    // The same test as canSee in domain/social/access.ts.
    function canSee(commitment) {
      return isActive() && (commitment.ownerId == me() || isSharedWithMe(commitment));
    }

    function isSharedWithMe(commitment) {
      return !('suspension' in access()) && (
        (commitment.visibility == 'peers' && commitment.ownerId in access().peerIds)
        || (commitment.visibility == 'group' && commitment.groupId in access().groupIds)
      );
    }

    // ---- A member's own records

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
    }

    match /settings/{userId} {
      allow get: if isSelf(userId);
    }

    match /streakDays/{dayId} {
      allow read: if isSelf(resource.data.userId);
    }

    // The records of a member's uploads. Only the media function serves their bytes.
    match /photos/{key} {
      allow read: if isSelf(resource.data.ownerId);
    }

    match /focusSessions/{sessionId} {
      // A device listens to its session before the server has it.
      allow get: if isActive() && resource == null;
      allow read: if isSelf(resource.data.ownerId);
    }

    // ---- People

    match /profiles/{userId} {
      allow get: if isActive();
      allow list: if isSelfOrPeer(resource.data.id);
    }

    match /streaks/{userId} {
      allow get: if isSelfOrPeer(userId);
    }

    // Apart from the profile, which any member can get.
    match /absences/{userId} {
      function sharesGroup() {
        return get(/databases/$(database)/documents/access/$(userId)).data.groupIds.hasAny(access().groupIds);
      }

      allow get: if isSelfOrPeer(userId) || (isActive() && sharesGroup());
      allow list: if isSelfOrPeer(resource.data.id);
    }

    match /peerLinks/{linkId} {
      allow read: if isActive() && me() in resource.data.memberIds;
    }

    // ---- Commitments

    match /commitments/{commitmentId} {
      function canSeeThread() {
        return canSee(get(/databases/$(database)/documents/commitments/$(commitmentId)).data);
      }

      // A device listens to its commitment before the server has it.
      allow get: if isActive() && resource == null;
      allow read: if canSee(resource.data);

      match /completions/{completionId} {
        allow read: if canSeeThread();
      }

      match /reactions/{userId} {
        allow read: if canSeeThread();
      }

      match /comments/{commentId} {
        allow read: if canSeeThread();
      }

      match /mutes/{userId} {
        allow get: if isSelf(userId);
      }
    }

    match /trackRecords/{recordId} {
      // A rule has none until its first outcome.
      allow get: if (isActive() && resource == null) || canSee(resource.data);
    }

    // ---- Groups

    match /groups/{groupId} {
      // An invited person holds a seat, and sees this document and the commitments that they would take on.
      allow read: if isActive() && me() in resource.data.seatIds;

      match /members/{userId} {
        allow read: if isInGroup(groupId);
      }

      match /standings/{userId} {
        allow read: if isInGroup(groupId);
      }

      match /results/{challengeId} {
        allow read: if isInGroup(groupId);
      }

      match /recurring/{ruleId} {
        allow read: if isInGroup(groupId)
          || (isActive() && me() in get(/databases/$(database)/documents/groups/$(groupId)).data.seatIds);
      }
    }

    match /groupLinks/{groupId} {
      allow read: if isSelf(resource.data.creatorId);
    }

    // One query finds a member's routines and the recurring commitments of all their groups.
    match /{holder=**}/recurring/{ruleId} {
      allow list: if isSelf(resource.data.holderId) || isInGroup(resource.data.holderId);
    }
  }
}
