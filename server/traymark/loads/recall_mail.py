"""The mail about a recall. It leaves out the user's note, which might name a patient."""

from traymark.accounts.models import Center, Language
from traymark.core.mail import MailText
from traymark.loads.schemas import RecallScope
from traymark.quality.models import IssueOrigin

SUBJECTS = {
    (Language.EN, IssueOrigin.LOAD_RECALL): "Load recalled: {name}",
    (Language.EN, IssueOrigin.BIOLOGICAL_RECALL): "Biological test failed: {name}",
    (Language.ZH, IssueOrigin.LOAD_RECALL): "批次已召回：{name}",
    (Language.ZH, IssueOrigin.BIOLOGICAL_RECALL): "生物监测不合格：{name}",
}
MACHINE_NOTICES = {
    Language.EN: "The sterilizer is out of service until three biological tests pass in a row.",
    Language.ZH: "该灭菌器已停用，连续三次生物监测合格后方可恢复使用。",
}
COUNTS = {
    Language.EN: (
        "Loads: {load_count}\n"
        "Packs to fetch: {scope.recalled_pack_count}\n"
        "Packs quarantined: {scope.quarantined_pack_count}\n"
        "Packs used on patients: {scope.used_pack_count}\n"
        "Packs returned with no use report: {scope.returned_pack_count}"
    ),
    Language.ZH: (
        "涉及批次：{load_count}\n"
        "待追回的包：{scope.recalled_pack_count}\n"
        "已隔离的包：{scope.quarantined_pack_count}\n"
        "已用于患者的包：{scope.used_pack_count}\n"
        "已回收但未登记使用的包：{scope.returned_pack_count}"
    ),
}
INSTRUCTIONS = {
    Language.EN: "Open Quality in Traymark for the departments and the patients to follow up.",
    Language.ZH: "请在 Traymark 的“质量”中查看相关科室和需随访的患者。",
}


def render_recall_mail(
    origin: IssueOrigin, subject_name: str, scope: RecallScope, center: Center, language: Language
) -> MailText:
    headline = SUBJECTS[language, origin].format(name=subject_name)
    paragraphs = [headline]
    if origin is IssueOrigin.BIOLOGICAL_RECALL:
        paragraphs.append(MACHINE_NOTICES[language])
    paragraphs.append(COUNTS[language].format(load_count=len(scope.loads), scope=scope))
    paragraphs.append(INSTRUCTIONS[language])
    return MailText(subject=f"[{center.name}] {headline}", body="\n\n".join(paragraphs))
