rules_version = '2';

// People write only what is their own. Every other write is the server's, and a path that is not
// named here cannot be read either.
service cloud.firestore {
  match /databases/{database}/documents {
    match /tenants/{tenantId} {
      // A token outlives its account by up to an hour, so the stored user decides.
      function isCurrent(user) {
        let signedOutAt = user.get('signedOutAt', null);
        return user.active == true
          && (signedOutAt == null || request.auth.token.auth_time * 1000 >= signedOutAt.toMillis());
      }

      function isMember() {
        return request.auth != null
          && request.auth.token.get('tenantId', null) == tenantId
          && isCurrent(get(/databases/$(database)/documents/tenants/$(tenantId)/users/$(request.auth.uid)).data);
      }

      function isSelf(userId) {
        return isMember() && request.auth.uid == userId;
      }

      function hasExactly(data, fields) {
        return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
      }

      function isId(id) {
        return id.matches('[A-Za-z0-9_-]{1,128}') && !id.matches('__.*');
      }

      function isText(value, maxLength) {
        return value is string && value.size() <= maxLength && value.trim().size() > 0;
      }

      allow get: if isMember();

      match /{collection}/{id} {
        allow read: if isMember() && collection in [
          'users', 'locations', 'labels', 'savedReplies', 'templates',
          'conversations', 'outcomes', 'dailyStats'
        ];
      }

      match /agent/facts {
        allow get: if isMember();
      }

      // A day with no figures yet has no document, and the app listens for it to appear.
      match /userPace/{id} {
        allow get: if isMember() && id == request.auth.uid + '_' + id[id.size() - 10:id.size()];
        allow list: if isSelf(resource.data.userId);
      }

      match /users/{userId} {
        function isOwnSettings(user) {
          return user.diff(resource.data).affectedKeys()
              .hasOnly(['status', 'awayUntil', 'pushEnabled', 'burstMode', 'language'])
            && user.status in ['available', 'away']
            && (user.awayUntil == null || user.awayUntil is timestamp)
            && user.pushEnabled is bool
            && user.burstMode is bool
            && user.get('language', 'en') in ['en', 'ar'];
        }

        allow update: if isSelf(userId) && isOwnSettings(request.resource.data);

        match /devices/{deviceId} {
          function isDevice(device) {
            return hasExactly(device, ['route', 'token'])
              && device.route in ['fcm', 'apns', 'apns_sandbox']
              && isText(device.token, 4096);
          }

          allow read, delete: if isSelf(userId);
          allow create, update: if isSelf(userId) && isId(deviceId) && isDevice(request.resource.data);
        }

        match /readMarkers/{conversationId} {
          function isReadMarker(marker) {
            return hasExactly(marker, ['arrivals', 'readAt'])
              && marker.arrivals is int && marker.arrivals >= 0
              && marker.readAt is timestamp;
          }

          allow read: if isSelf(userId);
          allow create, update: if isSelf(userId) && isId(conversationId) && isReadMarker(request.resource.data);
        }
      }

      match /conversations/{conversationId} {
        function holdsChat() {
          let chat = get(/databases/$(database)/documents/tenants/$(tenantId)/conversations/$(conversationId)).data;
          return chat.state == 'human' && chat.assigneeId == request.auth.uid;
        }

        match /messages/{messageId} {
          function isTextReply(message) {
            return message.imageUrl == null && isText(message.body, 4096);
          }

          // A photo is the file that was uploaded under the message's own id. 1,024 is the longest
          // caption that WhatsApp takes.
          function isPhotoReply(message) {
            return message.imageUrl == '/media/' + tenantId + '/' + conversationId + '/' + messageId
              && (message.body == null || isText(message.body, 1024));
          }

          function isOwnReply(message) {
            return hasExactly(message, [
                'conversationId', 'author', 'staffId', 'body', 'imageUrl', 'language', 'sentAt', 'deliveryState'
              ])
              && message.conversationId == conversationId
              && message.author == 'staff'
              && message.staffId == request.auth.uid
              && message.language in ['en', 'ar']
              && message.sentAt == request.time
              && message.deliveryState == 'pending'
              && (isTextReply(message) || isPhotoReply(message));
          }

          allow read: if isMember();
          allow create: if isMember() && holdsChat() && isId(messageId) && isOwnReply(request.resource.data);
        }

        // How many of the customer's messages the thread showed when a reply was written.
        match /seenAtReply/{messageId} {
          function isOwnCount(seen) {
            return hasExactly(seen, ['staffId', 'arrivals'])
              && seen.staffId == request.auth.uid
              && seen.arrivals is int && seen.arrivals >= 0;
          }

          allow create: if isMember() && holdsChat() && isId(messageId) && isOwnCount(request.resource.data);
        }

        match /notes/{noteId} {
          function chatExists() {
            return exists(/databases/$(database)/documents/tenants/$(tenantId)/conversations/$(conversationId));
          }

          function isOwnNote(note) {
            return hasExactly(note, ['staffId', 'body', 'createdAt'])
              && note.staffId == request.auth.uid
              && note.createdAt == request.time
              && isText(note.body, 4096);
          }

          allow read: if isMember();
          allow create: if isMember() && chatExists() && isId(noteId) && isOwnNote(request.resource.data);
        }

        match /suggestions/{suggestionId} {
          allow read: if isMember();
        }
      }
    }
  }
}
