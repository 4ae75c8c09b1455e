{% extends "accounts/deletion_page.html" %}

{% block title %}Delete your account{% endblock %}

{% block language_link %}<a class="language" href="?lang=hi" lang="hi" hreflang="hi">हिन्दी</a>{% endblock %}

{% block content %}
<h1>Delete your account</h1>
<p class="lead">You can delete your Plinth account in the app at any time. It happens at once and cannot be undone.</p>

<h2>In the app</h2>
<ol class="card steps">
  <li><p>Open <b>Settings</b>, then <b>Account</b>.</p></li>
  <li><p>Tap <b>Delete account</b>.</p></li>
  <li><p>Confirm. If you own the studio, type its name first.</p></li>
</ol>

<h2>What is deleted</h2>
<p>Your email address, password, passkeys and your links to Apple and Google. Every device is signed out.</p>
<div class="columns">
  <section class="card">
    <h3>If you own the studio</h3>
    <ul>
      <li>The whole studio is deleted: projects, visits, photos, drawings, approvals, fees and receipts.</li>
      <li>Client links stop working.</li>
      <li>Teammates lose access, but keep their own accounts.</li>
    </ul>
  </section>
  <section class="card">
    <h3>If you are a teammate</h3>
    <ul>
      <li>You leave the studio.</li>
      <li>The visits, photos and other records you added stay with the studio, under your name.</li>
    </ul>
  </section>
</div>

<aside class="card notice">
  <h3>Owners: before you delete</h3>
  <ul>
    <li>Export the records and receipts that you need to keep.</li>
    <li>Cancel your plan in the App Store or Google Play. Deleting the account does not stop its payments.</li>
  </ul>
</aside>

<h2>No longer have the app?</h2>
<p>
  Write to <b>{{ support_email }}</b> from your account’s email address, with the studio’s name if you own it. We will
  confirm by reply, then delete the account.
</p>
<a class="button" href="mailto:{{ support_email }}?subject=Delete%20my%20Plinth%20account">Request deletion by email</a>
{% endblock %}
